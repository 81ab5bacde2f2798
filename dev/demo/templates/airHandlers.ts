import { askText, askYesNo, buildSections, type DemoTemplate } from './builders';

const EQUIPMENT_TYPE = 'Air handling units';

export const AIR_HANDLER_PRE_START: DemoTemplate = {
  id: 'air-handler-pre-start',
  title: 'Pre-start checks',
  kind: 'checklist',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    'Casing and access': [
      askYesNo('Unit tag matches the drawings', { diagramNames: ['air-handler-layout'] }),
      askYesNo('Access doors close and seal'),
      askYesNo('Roof curb is flashed', { sampleValues: ['na'] }),
    ],
    'Coils and drains': [
      askText('Record the trap depth', {
        diagramNames: ['condensate-trap'],
        sampleValues: ['H = 5 in., J = 2.5 in.', 'H = 4 in., J = 2 in.'],
      }),
      askYesNo('Drain pan is clean and slopes to its outlet'),
      askYesNo('Coil fins are straight and free of debris'),
      askYesNo('Coils are piped for counterflow'),
      askYesNo('Coil piping is flushed, vented and insulated'),
    ],
    'Fans and drives': [
      askYesNo('Shipping bolts are out and isolators float freely', {
        diagramNames: ['isolator-as-shipped', 'isolator-in-service'],
      }),
      askYesNo('Belt guard is fitted and secure'),
      askYesNo('Sheaves are aligned and belts are tensioned'),
      askYesNo('Fan turns in the marked direction'),
      askYesNo('Flexible duct connections are slack and airtight'),
      askYesNo('A spare set of belts is on site', { required: false, sampleValues: [] }),
    ],
    'Filters and dampers': [
      askYesNo('Filters match the scheduled MERV rating and leave no gaps'),
      askYesNo('Filter pressure gauge is piped and zeroed'),
      askYesNo('Outside, return and relief dampers stroke fully'),
      askYesNo('Fire and smoke dampers are open'),
    ],
    'Electrical and controls': [
      askText('Record the motor nameplate amps', {
        sampleValues: ['46.2 A at 460 V', '29.5 A at 460 V'],
      }),
      askYesNo('Disconnect is labeled and within sight of the unit'),
      askYesNo('Drive settings match the motor nameplate'),
      askYesNo('Freezestat element covers the whole coil face'),
      askYesNo('Duct smoke detectors are wired to stop the fans'),
      askText('List anything left for the start-up technician', { required: false }),
    ],
  }),
};

export const AIR_HANDLER_SEQUENCE: DemoTemplate = {
  id: 'air-handler-sequence',
  title: 'Sequence of operation',
  kind: 'functional_test',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    'Before testing': [
      askYesNo('Pre-start checks are signed off'),
      askYesNo('Air and water balancing reports are approved'),
      askYesNo('Trend logs are recording at one-minute intervals'),
      askText('Record the outside air temperature and humidity', {
        sampleValues: ['48 °F, 62% RH'],
      }),
      askText('Name the witnesses', { required: false }),
    ],
    'Sensor calibration': [
      askYesNo('Supply air sensor reads within 1 °F of the test instrument'),
      askYesNo('Mixed air sensor reads within 1 °F of the test instrument'),
      askYesNo('Return air humidity reads within 3% of the test instrument'),
      askYesNo('Duct static pressure reads within 0.05 in. w.c. of the manometer'),
      askYesNo('Outside airflow station reads within 10% of the duct traverse'),
    ],
    'Start and stop': [
      askYesNo('With the unit off, the outside air damper and cooling valve are closed'),
      askYesNo('Isolation dampers prove open before the supply fan starts'),
      askYesNo('Return fan starts with the supply fan'),
      askYesNo('Morning warm-up runs with the outside air damper closed'),
      askYesNo('A zone override starts the unit during unoccupied hours'),
    ],
    'Fan control': [
      askYesNo('Supply fan speeds up when the static setpoint is raised by 0.25 in. w.c.'),
      askYesNo('Duct pressure settles within five minutes without hunting'),
      askYesNo('Static setpoint resets downward when no zone requests more air'),
      askYesNo('Return fan tracks supply airflow at the scheduled offset'),
      askText('Record the static setpoint and supply fan speed', {
        sampleValues: ['1.25 in. w.c. at 47 Hz'],
      }),
    ],
    'Temperature control': [
      askYesNo('Cooling valve opens when the supply setpoint is lowered by 5 °F'),
      askYesNo('Heating valve opens when the supply setpoint is raised by 10 °F'),
      askYesNo('Heating and cooling valves are never open together'),
      askYesNo('With both valves closed, air temperature changes under 2 °F across the coils'),
      askYesNo('Humidifier stops at the duct high limit'),
    ],
    Economizer: [
      askYesNo('Outside air damper opens fully before the cooling valve opens'),
      askYesNo('Dampers return to minimum above the changeover temperature'),
      askYesNo('Minimum outside airflow holds at the lowest fan speed'),
      askText('Record the minimum outside airflow', {
        sampleValues: ['6,150 cfm (design 6,000 cfm)'],
      }),
    ],
    'Safeties and alarms': [
      askYesNo('Freezestat stops the fans, closes the outside damper and opens the heating valve'),
      askYesNo('High static switch stops the fans and needs a manual reset'),
      askYesNo('Duct smoke detector stops the fans and reports to the fire alarm panel'),
      askYesNo('Fan failure raises an alarm at the operator workstation'),
      askYesNo('Dirty filter alarm trips at its setpoint'),
      askYesNo('Unit restarts by itself after a power failure'),
    ],
    'After testing': [
      askYesNo('All overrides are released and setpoints restored'),
      askText('List any settings that were changed for good', { required: false }),
    ],
  }),
};
