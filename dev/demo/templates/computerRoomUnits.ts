import { askText, askYesNo, buildSections, type DemoTemplate } from './builders';

export const COMPUTER_ROOM_UNIT_INSTALLATION: DemoTemplate = {
  id: 'crah-installation',
  title: 'Installation and pre-start',
  kind: 'checklist',
  equipmentType: 'Computer room units',
  sections: buildSections({
    Cabinet: [
      askYesNo('Unit tag and model match the schedule'),
      askYesNo('Floor stand is level and anchored'),
      askYesNo('Raised floor is sealed around the unit'),
      askYesNo('Fans are lowered, secured and turn freely'),
      askYesNo('Construction filters are replaced with final filters'),
    ],
    Piping: [
      askYesNo('Supply and return pipes land on the right connections'),
      askText('Record the test pressure and its duration', {
        sampleValues: ['150 psi for 2 hours', '152 psi for 2 hours'],
      }),
      askYesNo('Insulation and vapor barrier are continuous'),
      askYesNo('Condensate line is trapped and slopes to a drain'),
      askYesNo('Leak detection cable surrounds the unit'),
      askYesNo('Humidifier supply has a shutoff valve', { sampleValues: ['na'] }),
    ],
    'Power and controls': [
      askYesNo('A and B power feeds are connected and labeled'),
      askYesNo('Transfer switch is set to the scheduled preferred source'),
      askYesNo('Cold aisle sensors are mounted as drawn'),
      askYesNo('Fire alarm shutdown contact is wired'),
      askText('Record the controller firmware version', { required: false }),
    ],
  }),
};
