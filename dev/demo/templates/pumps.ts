import { askText, askYesNo, buildSections, type DemoTemplate } from './builders';

export const PUMP_INSTALLATION: DemoTemplate = {
  id: 'pump-installation',
  title: 'Installation and alignment',
  kind: 'checklist',
  equipmentType: 'Pumps',
  sections: buildSections({
    'Base and mounting': [
      askYesNo('Nameplate flow and head match the schedule'),
      askYesNo('Base is level, anchored and grouted'),
      askYesNo('Inertia base floats clear of the housekeeping pad'),
    ],
    Piping: [
      askYesNo('Suction reducer is eccentric, with its flat side up', {
        diagramNames: ['pump-suction'],
      }),
      askYesNo('Piping is supported with no load on the pump flanges'),
      askYesNo('Flexible connectors are straight and not stretched'),
      askYesNo('Check valve arrow points with the flow'),
      askYesNo('Suction and discharge gauges are installed'),
      askYesNo('Start-up strainer is removed after flushing', { required: false }),
    ],
    'Shaft and motor': [
      askYesNo('Shaft turns freely by hand'),
      askText('Record the parallel and angular misalignment', {
        sampleValues: [
          '0.002 in. parallel, 0.001 in. angular',
          '0.003 in. parallel, 0.002 in. angular',
        ],
      }),
      askYesNo('Coupling guard is fitted and secure'),
      askYesNo('Bearings are lubricated'),
      askYesNo('Casing is vented and the seal does not leak'),
      askYesNo('Motor turns in the marked direction'),
      askYesNo('Overloads are set to the motor nameplate amps'),
    ],
  }),
};
