import {
  buildSections,
  buildTextQuestion,
  buildYesNoQuestion,
  type DemoTemplate,
} from './builders';

const EQUIPMENT_TYPE = 'VAV boxes';

export const VAV_INSTALLATION: DemoTemplate = {
  id: 'vav-installation',
  title: 'Installation checks',
  kind: 'checklist',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    'Box and supports': [
      buildYesNoQuestion('Box tag and inlet size match the schedule'),
      buildYesNoQuestion('Box hangs level on its own supports'),
      buildYesNoQuestion('Casing and liner are clean and undamaged'),
      buildYesNoQuestion('Control enclosure has 24 in. of clear access'),
    ],
    Ductwork: [
      buildYesNoQuestion('Inlet has three diameters of straight, rigid duct', {
        diagramNames: ['vav-inlet'],
      }),
      buildYesNoQuestion('Duct joints are sealed and insulated'),
      buildYesNoQuestion('Flexible runs are under 5 ft and free of kinks'),
      buildYesNoQuestion('Each outlet has a balancing damper'),
      buildYesNoQuestion('Sound attenuator is fitted where scheduled', {
        sampleValues: ['na', 'na', 'yes'],
      }),
    ],
    Reheat: [
      buildYesNoQuestion('Coil valves and strainer are piped as detailed', {
        diagramNames: ['reheat-piping'],
      }),
      buildYesNoQuestion('Control valve arrow points with the flow'),
      buildYesNoQuestion('Piping is pressure tested and shows no leaks'),
      buildYesNoQuestion('Coil has an access door on its upstream side'),
      buildYesNoQuestion('Electric heater has an airflow switch and a disconnect', {
        sampleValues: ['na'],
      }),
    ],
    Controls: [
      buildYesNoQuestion('Controller is powered and its address is labeled'),
      buildYesNoQuestion('High and low airflow tubes are connected and not pinched'),
      buildYesNoQuestion('Actuator is tight on the damper shaft'),
      buildYesNoQuestion('Discharge air sensor is downstream of the coil'),
      buildYesNoQuestion('Room sensor is in the room that this box serves'),
      buildTextQuestion('Describe how to reach the box above the ceiling', { required: false }),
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
      buildYesNoQuestion('Air handler is running at its static pressure setpoint'),
      buildYesNoQuestion('Programmed airflow limits match the schedule'),
      buildYesNoQuestion('Room sensor reads within 1 °F of the test instrument'),
    ],
    Cooling: [
      buildYesNoQuestion('Damper opens when the room setpoint is lowered by 5 °F'),
      buildTextQuestion('Record the maximum cooling airflow', {
        sampleValues: ['640 cfm', '455 cfm', '820 cfm'],
      }),
      buildYesNoQuestion('Airflow holds within 10% of the scheduled maximum'),
      buildYesNoQuestion('Reheat valve stays closed and does not leak through'),
    ],
    Heating: [
      buildYesNoQuestion('Airflow falls to minimum when the room is satisfied'),
      buildYesNoQuestion('Reheat valve opens when the room setpoint is raised by 5 °F'),
      buildTextQuestion('Record the discharge air temperature at full heat', {
        sampleValues: ['88.5 °F', '89.8 °F', '87.2 °F'],
      }),
      buildYesNoQuestion('Discharge air stays within 20 °F of the room temperature'),
    ],
    'Modes and alarms': [
      buildYesNoQuestion('Unoccupied mode applies the setback temperatures'),
      buildYesNoQuestion('Override button returns the zone to occupied mode'),
      buildYesNoQuestion('Low airflow raises an alarm at the operator workstation'),
      buildYesNoQuestion('All overrides are released and setpoints restored'),
      buildTextQuestion('Describe any noise or drafts in the room', { required: false }),
    ],
  }),
};
