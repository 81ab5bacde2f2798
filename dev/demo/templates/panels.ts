import {
  buildSections,
  buildTextQuestion,
  buildYesNoQuestion,
  type DemoTemplate,
} from './builders';

export const PANEL_PRE_ENERGIZATION: DemoTemplate = {
  id: 'panel-pre-energization',
  title: 'Pre-energization checks',
  kind: 'checklist',
  equipmentType: 'Electrical panels',
  sections: buildSections({
    Enclosure: [
      buildYesNoQuestion('Feeder is locked out and tested dead'),
      buildYesNoQuestion('Voltage, bus and fault ratings match the one-line diagram'),
      buildYesNoQuestion('Working space in front of the panel is clear', {
        diagramNames: ['panel-clearance'],
      }),
      buildYesNoQuestion('Interior is dry and free of wire offcuts'),
      buildYesNoQuestion('Unused openings and breaker spaces are closed'),
    ],
    'Conductors and grounding': [
      buildYesNoQuestion('Conductors are color coded by phase'),
      buildYesNoQuestion('Lugs are torqued and marked'),
      buildYesNoQuestion('Neutral bar is isolated from the enclosure'),
      buildYesNoQuestion('Ground bar is bonded to the enclosure'),
      buildTextQuestion('Record the lowest feeder insulation resistance', {
        sampleValues: ['2.1 GΩ at 1,000 V DC', '1.6 GΩ at 1,000 V DC', '940 MΩ at 1,000 V DC'],
      }),
    ],
    'Breakers and labels': [
      buildYesNoQuestion('Breaker sizes match the panel schedule'),
      buildYesNoQuestion('Every breaker opens and closes by hand'),
      buildYesNoQuestion('Typed circuit directory is in the door'),
      buildYesNoQuestion('Arc flash label is on the cover'),
      buildYesNoQuestion('Nameplate names the source of supply'),
      buildTextQuestion('Record the torque wrench calibration date', { required: false }),
    ],
  }),
};
