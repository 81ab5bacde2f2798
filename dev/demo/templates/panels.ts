import { askText, askYesNo, buildSections, type DemoTemplate } from './builders';

export const PANEL_PRE_ENERGIZATION: DemoTemplate = {
  id: 'panel-pre-energization',
  title: 'Pre-energization checks',
  kind: 'checklist',
  equipmentType: 'Electrical panels',
  sections: buildSections({
    Enclosure: [
      askYesNo('Feeder is locked out and tested dead'),
      askYesNo('Voltage, bus and fault ratings match the one-line diagram'),
      askYesNo('Working space in front of the panel is clear', {
        diagramNames: ['panel-clearance'],
      }),
      askYesNo('Interior is dry and free of wire offcuts'),
      askYesNo('Unused openings and breaker spaces are closed'),
    ],
    'Conductors and grounding': [
      askYesNo('Conductors are color coded by phase'),
      askYesNo('Lugs are torqued and marked'),
      askYesNo('Neutral bar is isolated from the enclosure'),
      askYesNo('Ground bar is bonded to the enclosure'),
      askText('Record the lowest feeder insulation resistance', {
        sampleValues: ['2.1 GΩ at 1,000 V DC', '1.6 GΩ at 1,000 V DC', '940 MΩ at 1,000 V DC'],
      }),
    ],
    'Breakers and labels': [
      askYesNo('Breaker sizes match the panel schedule'),
      askYesNo('Every breaker opens and closes by hand'),
      askYesNo('Typed circuit directory is in the door'),
      askYesNo('Arc flash label is on the cover'),
      askYesNo('Nameplate names the source of supply'),
      askText('Record the torque wrench calibration date', { required: false }),
    ],
  }),
};
