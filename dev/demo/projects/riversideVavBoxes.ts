import { range } from 'es-toolkit';

import { VAV_AIRFLOW, VAV_INSTALLATION } from '../templates';
import type { DemoEquipment } from './builders';

/** The commissioning plan samples one box in ten for a functional test. */
const FUNCTIONAL_TEST_INTERVAL = 10;

const WARD_ROOMS = {
  'Patient room': 26,
  'Isolation room': 2,
  'Nurse station': 2,
  'Medication room': 1,
  'Clean supply': 1,
};
const WARD_LEVEL = {
  'North ward': WARD_ROOMS,
  'South ward': { ...WARD_ROOMS, 'Family lounge': 1 },
};

/** Room counts by department and room type, from level 1 upwards. Each room has one box. */
const LEVELS: Record<string, Record<string, number>>[] = [
  {
    Emergency: { Triage: 3, 'Exam room': 22, 'Trauma room': 2, 'Nurse station': 3, Waiting: 2 },
    Imaging: { 'X-ray room': 4, 'CT room': 2, 'MRI control': 1, Ultrasound: 5, 'Reading room': 4 },
    Lobby: { Reception: 2, 'Admitting office': 9, 'Consult room': 6, Pharmacy: 3, Café: 2 },
  },
  {
    Surgery: { 'Operating room': 10, 'Sterile core': 4, 'Equipment room': 4, 'Staff lounge': 2 },
    Recovery: { 'Pre-op bay': 14, 'Recovery bay': 16, 'Nurse station': 3, 'Clean supply': 2 },
    Laboratory: { 'Core lab': 6, Pathology: 3, 'Blood bank': 1, Office: 5 },
  },
  WARD_LEVEL,
  WARD_LEVEL,
  WARD_LEVEL,
  WARD_LEVEL,
];

export const RIVERSIDE_VAV_BOXES: DemoEquipment[] = LEVELS.flatMap((departments, levelIndex) => {
  const level = levelIndex + 1;
  const rooms = Object.entries(departments).flatMap(([department, roomCounts]) =>
    Object.entries(roomCounts).flatMap(([roomType, roomCount]) =>
      range(roomCount).map(() => ({ department, roomType })),
    ),
  );
  return rooms.map(({ department, roomType }, roomIndex) => {
    const boxNumber = roomIndex + 1;
    const isSampled = boxNumber % FUNCTIONAL_TEST_INTERVAL === 0;
    return {
      tag: `VAV-${level}-${boxNumber}`,
      name: `${roomType} ${level * 100 + boxNumber}`,
      location: `Level ${level} ${department}`,
      equipmentType: VAV_INSTALLATION.equipmentType,
      templates: isSampled ? [VAV_INSTALLATION, VAV_AIRFLOW] : [VAV_INSTALLATION],
    };
  });
});
