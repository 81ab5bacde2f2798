import {
  buildSections,
  buildTextQuestion,
  buildYesNoQuestion,
  type DemoTemplate,
} from './builders';

const EQUIPMENT_TYPE = 'Chillers';

export const CHILLER_INSTALLATION: DemoTemplate = {
  id: 'chiller-installation',
  title: 'Installation and piping',
  kind: 'checklist',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    Placement: [
      buildYesNoQuestion('Model and capacity match the approved submittal'),
      buildYesNoQuestion('Chiller is level on its isolation pads'),
      buildYesNoQuestion('Tube pull space is clear at one end'),
      buildYesNoQuestion('Shell insulation is complete and undamaged'),
    ],
    'Water piping': [
      buildYesNoQuestion('Piping is supported with no load on the water boxes'),
      buildYesNoQuestion('Both inlets have strainers'),
      buildYesNoQuestion('Flow switches are in straight, horizontal pipe'),
      buildYesNoQuestion('Each connection has a thermometer and a pressure gauge'),
      buildYesNoQuestion('Both loops are flushed, filled and treated'),
    ],
    Refrigerant: [
      buildTextQuestion('Record the refrigerant and its charge', {
        sampleValues: ['R-513A, 860 lb'],
      }),
      buildYesNoQuestion('Relief valves are piped to the outdoors'),
      buildYesNoQuestion('Leak monitor starts the emergency exhaust fan'),
      buildYesNoQuestion('Warning signs and an emergency stop are outside each door'),
    ],
    Electrical: [
      buildYesNoQuestion('Feeder and breaker sizes match the nameplate'),
      buildYesNoQuestion('Power lugs are torqued and marked'),
      buildYesNoQuestion('Control panel is connected to the building network'),
      buildTextQuestion('List anything left for the factory technician', { required: false }),
    ],
  }),
};

export const CHILLER_START_UP: DemoTemplate = {
  id: 'chiller-start-up',
  title: 'Start-up and safeties',
  kind: 'functional_test',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    'Start sequence': [
      buildYesNoQuestion('Oil heater has been on for 24 hours'),
      buildYesNoQuestion('Isolation valves open on a call for cooling'),
      buildYesNoQuestion('Both pumps prove flow before the compressor starts'),
      buildYesNoQuestion('Compressor loads without surge or unusual noise'),
    ],
    'Flow safeties': [
      buildYesNoQuestion('Standby pump starts when the lead pump is stopped'),
      buildTextQuestion('Record entering and leaving water temperatures', {
        diagramNames: ['chiller-test-points'],
        sampleValues: ['54.2 °F entering, 44.1 °F leaving', '53.8 °F entering, 43.9 °F leaving'],
      }),
      buildYesNoQuestion('Chiller stops on loss of chilled water flow'),
      buildYesNoQuestion('Chiller stops on loss of condenser water flow'),
    ],
    'Capacity control': [
      buildYesNoQuestion('Leaving water holds within 1 °F of its setpoint'),
      buildYesNoQuestion('Chiller follows a setpoint reset from the building controls'),
      buildYesNoQuestion('Demand limit holds the motor current at 80%'),
      buildTextQuestion('Record the compressor amps on each phase', {
        sampleValues: ['212 A, 215 A, 211 A', '208 A, 206 A, 209 A'],
      }),
    ],
    'Shutdown and alarms': [
      buildYesNoQuestion('Low water temperature cutout stops the compressor'),
      buildYesNoQuestion('Emergency stop shuts the chiller down'),
      buildYesNoQuestion('Each fault raises an alarm at the operator workstation'),
      buildYesNoQuestion('Pumps run on for five minutes after a normal stop'),
      buildTextQuestion('Name the factory technician who attended', { required: false }),
    ],
  }),
};
