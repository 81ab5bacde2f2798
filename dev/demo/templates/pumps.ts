import {
  buildSections,
  buildTextQuestion,
  buildYesNoQuestion,
  type DemoTemplate,
} from './builders';

export const PUMP_INSTALLATION: DemoTemplate = {
  id: 'pump-installation',
  title: 'Installation and alignment',
  kind: 'checklist',
  equipmentType: 'Pumps',
  sections: buildSections({
    'Base and mounting': [
      buildYesNoQuestion('Nameplate flow and head match the schedule'),
      buildYesNoQuestion('Base is level, anchored and grouted'),
      buildYesNoQuestion('Inertia base floats clear of the housekeeping pad'),
    ],
    Piping: [
      buildYesNoQuestion('Suction reducer is eccentric, with its flat side up', {
        diagramNames: ['pump-suction'],
      }),
      buildYesNoQuestion('Piping is supported with no load on the pump flanges'),
      buildYesNoQuestion('Flexible connectors are straight and not stretched'),
      buildYesNoQuestion('Check valve arrow points with the flow'),
      buildYesNoQuestion('Suction and discharge gauges are installed'),
      buildYesNoQuestion('Start-up strainer is removed after flushing', { required: false }),
    ],
    'Shaft and motor': [
      buildYesNoQuestion('Shaft turns freely by hand'),
      buildTextQuestion('Record the parallel and angular misalignment', {
        sampleValues: [
          '0.002 in. parallel, 0.001 in. angular',
          '0.003 in. parallel, 0.002 in. angular',
        ],
      }),
      buildYesNoQuestion('Coupling guard is fitted and secure'),
      buildYesNoQuestion('Bearings are lubricated'),
      buildYesNoQuestion('Casing is vented and the seal does not leak'),
      buildYesNoQuestion('Motor turns in the marked direction'),
      buildYesNoQuestion('Overloads are set to the motor nameplate amps'),
    ],
  }),
};
