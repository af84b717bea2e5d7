import type { User } from '../../src/users/user-schemas.js';
import {
  BARCELONA,
  BERLIN,
  LISBON,
  LONDON,
  NEW_YORK,
  RISHIKESH,
  TOKYO,
  UBUD,
  type DemoCity,
} from './demo-cities.js';

export interface DemoPerson {
  displayName: string;
  city: DemoCity;
  bio?: string;
  socialLinks?: User['socialLinks'];
  teacherProfile?: { styles: string[]; yearsExperience: number };
}

/** The demo student. */
export const MAYA: DemoPerson = {
  displayName: 'Maya Okafor',
  city: LISBON,
  bio: 'Early riser and frequent traveller. I look for a class by the water wherever I land.',
  socialLinks: [
    { platform: 'instagram', url: 'https://instagram.com/tadasa.demo.maya' },
    { platform: 'website', url: 'https://maya.example.com/' },
  ],
};

/** The demo teacher. */
export const INES: DemoPerson = {
  displayName: 'Inés Ferrer',
  city: BARCELONA,
  bio: 'I teach slow, steady vinyasa by the sea. Beginners are always welcome.',
  socialLinks: [
    { platform: 'instagram', url: 'https://instagram.com/tadasa.demo.ines' },
    { platform: 'youtube', url: 'https://youtube.com/@tadasa.demo.ines' },
    { platform: 'website', url: 'https://ines.example.com/' },
  ],
  teacherProfile: { styles: ['Vinyasa', 'Yin'], yearsExperience: 9 },
};

export const RITA: DemoPerson = {
  displayName: 'Rita Almeida',
  city: LISBON,
  bio: 'Classical hatha on a terrace above Graça, with time to understand every pose.',
  teacherProfile: { styles: ['Hatha', 'Vinyasa'], yearsExperience: 14 },
};

export const TOMAS: DemoPerson = {
  displayName: 'Tomás Reis',
  city: LISBON,
  bio: 'A former nurse. I teach simple ways to sit and breathe in the middle of a busy day.',
  teacherProfile: { styles: ['Meditation', 'Breathwork'], yearsExperience: 7 },
};

export const SARA: DemoPerson = {
  displayName: 'Sara Haddad',
  city: LISBON,
  bio: 'I trained in Mysuru and teach the primary series one posture at a time.',
  teacherProfile: { styles: ['Ashtanga', 'Yin'], yearsExperience: 11 },
};

export const AIKO: DemoPerson = {
  displayName: 'Aiko Mori',
  city: TOKYO,
  bio: 'I help tired people rest. My classes are in English and Japanese.',
  teacherProfile: { styles: ['Nidra', 'Meditation'], yearsExperience: 12 },
};

export const PAU: DemoPerson = {
  displayName: 'Pau Vidal',
  city: BARCELONA,
  bio: 'Climber and teacher. Expect strong, playful classes with plenty of options.',
  teacherProfile: { styles: ['Ashtanga', 'Vinyasa'], yearsExperience: 5 },
};

export const LENA: DemoPerson = {
  displayName: 'Lena Hoffmann',
  city: BERLIN,
  bio: 'Long holds, warm blankets and very few words.',
  teacherProfile: { styles: ['Yin', 'Nidra'], yearsExperience: 8 },
};

export const OLIVER: DemoPerson = {
  displayName: 'Oliver Bennett',
  city: LONDON,
  bio: 'A physiotherapist who teaches yoga for people who sit at a desk.',
  teacherProfile: { styles: ['Hatha'], yearsExperience: 10 },
};

export const JADA: DemoPerson = {
  displayName: 'Jada Williams',
  city: NEW_YORK,
  bio: 'I came to yoga from dance. We move to music and finish in silence.',
  teacherProfile: { styles: ['Vinyasa', 'Breathwork'], yearsExperience: 6 },
};

export const KETUT: DemoPerson = {
  displayName: 'Ketut Ariani',
  city: UBUD,
  bio: 'I teach in my family’s bamboo shala, a short walk through the rice fields.',
  teacherProfile: { styles: ['Hatha', 'Meditation'], yearsExperience: 16 },
};

export const ARJUN: DemoPerson = {
  displayName: 'Arjun Rawat',
  city: RISHIKESH,
  bio: 'Pranayama and hatha beside the Ganges, as my own teacher taught them to me.',
  teacherProfile: { styles: ['Breathwork', 'Hatha'], yearsExperience: 22 },
};

export const NADIA: DemoPerson = {
  displayName: 'Nadia Hussain',
  city: LONDON,
  bio: 'Friendly, unhurried flow for every body. No one is too stiff to start.',
  teacherProfile: { styles: ['Vinyasa', 'Yin'], yearsExperience: 4 },
};

export const LUCAS: DemoPerson = { displayName: 'Lucas Meyer', city: BARCELONA };

/** The students who fill the other seats. */
export const OTHER_STUDENTS: DemoPerson[] = [
  LUCAS,
  ...[
    'Noor Rahman',
    'Jordi Puig',
    'Sofia Rossi',
    'Emma Lindqvist',
    'Daniel Costa',
    'Chloé Martin',
    'Kwame Mensah',
    'Hana Novak',
    'Mateo Silva',
    'Priya Nair',
    'Liam Walsh',
    'Yara Khalil',
    'Felix Wagner',
    'Clara Santos',
    'Kenji Sato',
    'Amara Diallo',
    'Marco Bianchi',
    'Elif Demir',
    'Ben Carter',
    'Alba Serra',
    'Ivan Petrov',
    'Mei Chen',
    'Zoe Adams',
  ].map((displayName) => ({ displayName, city: BARCELONA })),
];
