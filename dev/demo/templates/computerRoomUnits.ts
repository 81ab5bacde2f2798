import {
  buildSections,
  buildTextQuestion,
  buildYesNoQuestion,
  type DemoTemplate,
} from './builders';

export const COMPUTER_ROOM_UNIT_INSTALLATION: DemoTemplate = {
  id: 'crah-installation',
  title: 'Installation and pre-start',
  kind: 'checklist',
  equipmentType: 'Computer room units',
  sections: buildSections({
    Cabinet: [
      buildYesNoQuestion('Unit tag and model match the schedule'),
      buildYesNoQuestion('Floor stand is level and anchored'),
      buildYesNoQuestion('Raised floor is sealed around the unit'),
      buildYesNoQuestion('Fans are lowered, secured and turn freely'),
      buildYesNoQuestion('Construction filters are replaced with final filters'),
    ],
    Piping: [
      buildYesNoQuestion('Supply and return pipes land on the right connections'),
      buildTextQuestion('Record the test pressure and its duration', {
        sampleValues: ['150 psi for 2 hours', '152 psi for 2 hours'],
      }),
      buildYesNoQuestion('Insulation and vapor barrier are continuous'),
      buildYesNoQuestion('Condensate line is trapped and slopes to a drain'),
      buildYesNoQuestion('Leak detection cable surrounds the unit'),
      buildYesNoQuestion('Humidifier supply has a shutoff valve', { sampleValues: ['na'] }),
    ],
    'Power and controls': [
      buildYesNoQuestion('A and B power feeds are connected and labeled'),
      buildYesNoQuestion('Transfer switch is set to the scheduled preferred source'),
      buildYesNoQuestion('Cold aisle sensors are mounted as drawn'),
      buildYesNoQuestion('Fire alarm shutdown contact is wired'),
      buildTextQuestion('Record the controller firmware version', { required: false }),
    ],
  }),
};
