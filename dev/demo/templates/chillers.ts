import { askText, askYesNo, buildSections, type DemoTemplate } from './builders';

const EQUIPMENT_TYPE = 'Chillers';

export const CHILLER_INSTALLATION: DemoTemplate = {
  id: 'chiller-installation',
  title: 'Installation and piping',
  kind: 'checklist',
  equipmentType: EQUIPMENT_TYPE,
  sections: buildSections({
    Placement: [
      askYesNo('Model and capacity match the approved submittal'),
      askYesNo('Chiller is level on its isolation pads'),
      askYesNo('Tube pull space is clear at one end'),
      askYesNo('Shell insulation is complete and undamaged'),
    ],
    'Water piping': [
      askYesNo('Piping is supported with no load on the water boxes'),
      askYesNo('Both inlets have strainers'),
      askYesNo('Flow switches are in straight, horizontal pipe'),
      askYesNo('Each connection has a thermometer and a pressure gauge'),
      askYesNo('Both loops are flushed, filled and treated'),
    ],
    Refrigerant: [
      askText('Record the refrigerant and its charge', { sampleValues: ['R-513A, 860 lb'] }),
      askYesNo('Relief valves are piped to the outdoors'),
      askYesNo('Leak monitor starts the emergency exhaust fan'),
      askYesNo('Warning signs and an emergency stop are outside each door'),
    ],
    Electrical: [
      askYesNo('Feeder and breaker sizes match the nameplate'),
      askYesNo('Power lugs are torqued and marked'),
      askYesNo('Control panel is connected to the building network'),
      askText('List anything left for the factory technician', { required: false }),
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
      askYesNo('Oil heater has been on for 24 hours'),
      askYesNo('Isolation valves open on a call for cooling'),
      askYesNo('Both pumps prove flow before the compressor starts'),
      askYesNo('Compressor loads without surge or unusual noise'),
    ],
    'Flow safeties': [
      askYesNo('Standby pump starts when the lead pump is stopped'),
      askText('Record entering and leaving water temperatures', {
        diagramNames: ['chiller-test-points'],
        sampleValues: ['54.2 °F entering, 44.1 °F leaving', '53.8 °F entering, 43.9 °F leaving'],
      }),
      askYesNo('Chiller stops on loss of chilled water flow'),
      askYesNo('Chiller stops on loss of condenser water flow'),
    ],
    'Capacity control': [
      askYesNo('Leaving water holds within 1 °F of its setpoint'),
      askYesNo('Chiller follows a setpoint reset from the building controls'),
      askYesNo('Demand limit holds the motor current at 80%'),
      askText('Record the compressor amps on each phase', {
        sampleValues: ['212 A, 215 A, 211 A', '208 A, 206 A, 209 A'],
      }),
    ],
    'Shutdown and alarms': [
      askYesNo('Low water temperature cutout stops the compressor'),
      askYesNo('Emergency stop shuts the chiller down'),
      askYesNo('Each fault raises an alarm at the operator workstation'),
      askYesNo('Pumps run on for five minutes after a normal stop'),
      askText('Name the factory technician who attended', { required: false }),
    ],
  }),
};
