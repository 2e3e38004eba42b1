import lucideLicense from './lucideLicense.json';
import mitTerms from './mitTerms.json';
import openGameLicense from './openGameLicense.json';

export const NON_AFFILIATION =
  'Emberturn is an independent app. It is not affiliated with, endorsed by or sponsored by Wizards of the Coast, the publisher of the 5th edition rules.';

export default [
  {title: 'Not affiliated', paragraphs: [NON_AFFILIATION]},
  {
    title: 'Rules content',
    paragraphs: [
      'This work includes material taken from the System Reference Document 5.1 (“SRD 5.1”) by Wizards of the Coast LLC and available at https://dnd.wizards.com/resources/systems-reference-document. The SRD 5.1 is licensed under the Creative Commons Attribution 4.0 International License available at https://creativecommons.org/licenses/by/4.0/legalcode.',
      'That material has been reformatted, and a few passages are restated in other words.',
      'The bundled monsters, spells, magic items and conditions are Open Game Content, and may only be Used under and in terms of the Open Game License below, or under the Creative Commons licence above. No other part of Emberturn is Open Game Content.',
    ],
  },
  {
    title: 'Rules data',
    paragraphs: [
      'The 5e-bits project turned the SRD into data (https://github.com/5e-bits/5e-database), and dnd-oracle packaged it. Both are under the MIT License.',
      '5e-database: Copyright (c) [2018-2020] [Adrian Padua, Christopher Ward]',
      'dnd-oracle: Copyright (c) 2026 gregario',
      ...mitTerms,
    ],
  },
  {
    title: 'Poppins typeface',
    paragraphs: [
      'Copyright 2020 The Poppins Project Authors (https://github.com/itfoundry/Poppins)',
      'This Font Software is licensed under the SIL Open Font License, Version 1.1. The licence is packaged with the fonts, and is also available with a FAQ at http://scripts.sil.org/OFL.',
    ],
  },
  {title: 'Lucide icons', paragraphs: [...lucideLicense, ...mitTerms]},
  {title: 'Open Game License', paragraphs: openGameLicense},
];
