import { askText, askYesNo, buildSections, type DemoTemplate } from './builders';

const EQUIPMENT_TYPE = 'VAV boxes';

export const VAV_INSTALLATION: DemoTemplate = {
  id: 'vav-installation',
  title: 'Installation checks',
  kind: 'checklist',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    'Box and supports': [
      askYesNo('Box tag and inlet size match the schedule'),
      askYesNo('Box hangs level on its own supports'),
      askYesNo('Casing and liner are clean and undamaged'),
      askYesNo('Control enclosure has 24 in. of clear access'),
    ],
    Ductwork: [
      askYesNo('Inlet has three diameters of straight, rigid duct', {
        diagramNames: ['vav-inlet'],
      }),
      askYesNo('Duct joints are sealed and insulated'),
      askYesNo('Flexible runs are under 5 ft and free of kinks'),
      askYesNo('Each outlet has a balancing damper'),
      askYesNo('Sound attenuator is fitted where scheduled', { sampleValues: ['na', 'na', 'yes'] }),
    ],
    Reheat: [
      askYesNo('Coil valves and strainer are piped as detailed', {
        diagramNames: ['reheat-piping'],
      }),
      askYesNo('Control valve arrow points with the flow'),
      askYesNo('Piping is pressure tested and shows no leaks'),
      askYesNo('Coil has an access door on its upstream side'),
      askYesNo('Electric heater has an airflow switch and a disconnect', { sampleValues: ['na'] }),
    ],
    Controls: [
      askYesNo('Controller is powered and its address is labeled'),
      askYesNo('High and low airflow tubes are connected and not pinched'),
      askYesNo('Actuator is tight on the damper shaft'),
      askYesNo('Discharge air sensor is downstream of the coil'),
      askYesNo('Room sensor is in the room that this box serves'),
      askText('Describe how to reach the box above the ceiling', { required: false }),
    ],
  }),
};

export const VAV_AIRFLOW: DemoTemplate = {
  id: 'vav-airflow',
  title: 'Airflow and reheat test',
  kind: 'functional_test',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    'Before testing': [
      askYesNo('Air handler is running at its static pressure setpoint'),
      askYesNo('Programmed airflow limits match the schedule'),
      askYesNo('Room sensor reads within 1 °F of the test instrument'),
    ],
    Cooling: [
      askYesNo('Damper opens when the room setpoint is lowered by 5 °F'),
      askText('Record the maximum cooling airflow', {
        sampleValues: ['640 cfm', '455 cfm', '820 cfm'],
      }),
      askYesNo('Airflow holds within 10% of the scheduled maximum'),
      askYesNo('Reheat valve stays closed and does not leak through'),
    ],
    Heating: [
      askYesNo('Airflow falls to minimum when the room is satisfied'),
      askYesNo('Reheat valve opens when the room setpoint is raised by 5 °F'),
      askText('Record the discharge air temperature at full heat', {
        sampleValues: ['88.5 °F', '89.8 °F', '87.2 °F'],
      }),
      askYesNo('Discharge air stays within 20 °F of the room temperature'),
    ],
    'Modes and alarms': [
      askYesNo('Unoccupied mode applies the setback temperatures'),
      askYesNo('Override button returns the zone to occupied mode'),
      askYesNo('Low airflow raises an alarm at the operator workstation'),
      askYesNo('All overrides are released and setpoints restored'),
      askText('Describe any noise or drafts in the room', { required: false }),
    ],
  }),
};
