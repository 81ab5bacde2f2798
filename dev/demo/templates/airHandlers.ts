import {
  buildSections,
  buildTextQuestion,
  buildYesNoQuestion,
  type DemoTemplate,
} from './builders';

const EQUIPMENT_TYPE = 'Air handling units';

export const AIR_HANDLER_PRE_START: DemoTemplate = {
  id: 'air-handler-pre-start',
  title: 'Pre-start checks',
  kind: 'checklist',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    'Casing and access': [
      buildYesNoQuestion('Unit tag matches the drawings', { diagramNames: ['air-handler-layout'] }),
      buildYesNoQuestion('Access doors close and seal'),
      buildYesNoQuestion('Roof curb is flashed', { sampleValues: ['na'] }),
    ],
    'Coils and drains': [
      buildTextQuestion('Record the trap depth', {
        diagramNames: ['condensate-trap'],
        sampleValues: ['H = 5 in., J = 2.5 in.', 'H = 4 in., J = 2 in.'],
      }),
      buildYesNoQuestion('Drain pan is clean and slopes to its outlet'),
      buildYesNoQuestion('Coil fins are straight and free of debris'),
      buildYesNoQuestion('Coils are piped for counterflow'),
      buildYesNoQuestion('Coil piping is flushed, vented and insulated'),
    ],
    'Fans and drives': [
      buildYesNoQuestion('Shipping bolts are out and isolators float freely', {
        diagramNames: ['isolator-as-shipped', 'isolator-in-service'],
      }),
      buildYesNoQuestion('Belt guard is fitted and secure'),
      buildYesNoQuestion('Sheaves are aligned and belts are tensioned'),
      buildYesNoQuestion('Fan turns in the marked direction'),
      buildYesNoQuestion('Flexible duct connections are slack and airtight'),
      buildYesNoQuestion('A spare set of belts is on site', { required: false, sampleValues: [] }),
    ],
    'Filters and dampers': [
      buildYesNoQuestion('Filters match the scheduled MERV rating and leave no gaps'),
      buildYesNoQuestion('Filter pressure gauge is piped and zeroed'),
      buildYesNoQuestion('Outside, return and relief dampers stroke fully'),
      buildYesNoQuestion('Fire and smoke dampers are open'),
    ],
    'Electrical and controls': [
      buildTextQuestion('Record the motor nameplate amps', {
        sampleValues: ['46.2 A at 460 V', '29.5 A at 460 V'],
      }),
      buildYesNoQuestion('Disconnect is labeled and within sight of the unit'),
      buildYesNoQuestion('Drive settings match the motor nameplate'),
      buildYesNoQuestion('Freezestat element covers the whole coil face'),
      buildYesNoQuestion('Duct smoke detectors are wired to stop the fans'),
      buildTextQuestion('List anything left for the start-up technician', { required: false }),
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
      buildYesNoQuestion('Pre-start checks are signed off'),
      buildYesNoQuestion('Air and water balancing reports are approved'),
      buildYesNoQuestion('Trend logs are recording at one-minute intervals'),
      buildTextQuestion('Record the outside air temperature and humidity', {
        sampleValues: ['48 °F, 62% RH'],
      }),
      buildTextQuestion('Name the witnesses', { required: false }),
    ],
    'Sensor calibration': [
      buildYesNoQuestion('Supply air sensor reads within 1 °F of the test instrument'),
      buildYesNoQuestion('Mixed air sensor reads within 1 °F of the test instrument'),
      buildYesNoQuestion('Return air humidity reads within 3% of the test instrument'),
      buildYesNoQuestion('Duct static pressure reads within 0.05 in. w.c. of the manometer'),
      buildYesNoQuestion('Outside airflow station reads within 10% of the duct traverse'),
    ],
    'Start and stop': [
      buildYesNoQuestion('With the unit off, the outside air damper and cooling valve are closed'),
      buildYesNoQuestion('Isolation dampers prove open before the supply fan starts'),
      buildYesNoQuestion('Return fan starts with the supply fan'),
      buildYesNoQuestion('Morning warm-up runs with the outside air damper closed'),
      buildYesNoQuestion('A zone override starts the unit during unoccupied hours'),
    ],
    'Fan control': [
      buildYesNoQuestion(
        'Supply fan speeds up when the static setpoint is raised by 0.25 in. w.c.',
      ),
      buildYesNoQuestion('Duct pressure settles within five minutes without hunting'),
      buildYesNoQuestion('Static setpoint resets downward when no zone requests more air'),
      buildYesNoQuestion('Return fan tracks supply airflow at the scheduled offset'),
      buildTextQuestion('Record the static setpoint and supply fan speed', {
        sampleValues: ['1.25 in. w.c. at 47 Hz'],
      }),
    ],
    'Temperature control': [
      buildYesNoQuestion('Cooling valve opens when the supply setpoint is lowered by 5 °F'),
      buildYesNoQuestion('Heating valve opens when the supply setpoint is raised by 10 °F'),
      buildYesNoQuestion('Heating and cooling valves are never open together'),
      buildYesNoQuestion(
        'With both valves closed, air temperature changes under 2 °F across the coils',
      ),
      buildYesNoQuestion('Humidifier stops at the duct high limit'),
    ],
    Economizer: [
      buildYesNoQuestion('Outside air damper opens fully before the cooling valve opens'),
      buildYesNoQuestion('Dampers return to minimum above the changeover temperature'),
      buildYesNoQuestion('Minimum outside airflow holds at the lowest fan speed'),
      buildTextQuestion('Record the minimum outside airflow', {
        sampleValues: ['6,150 cfm (design 6,000 cfm)'],
      }),
    ],
    'Safeties and alarms': [
      buildYesNoQuestion(
        'Freezestat stops the fans, closes the outside damper and opens the heating valve',
      ),
      buildYesNoQuestion('High static switch stops the fans and needs a manual reset'),
      buildYesNoQuestion('Duct smoke detector stops the fans and reports to the fire alarm panel'),
      buildYesNoQuestion('Fan failure raises an alarm at the operator workstation'),
      buildYesNoQuestion('Dirty filter alarm trips at its setpoint'),
      buildYesNoQuestion('Unit restarts by itself after a power failure'),
    ],
    'After testing': [
      buildYesNoQuestion('All overrides are released and setpoints restored'),
      buildTextQuestion('List any settings that were changed for good', { required: false }),
    ],
  }),
};
