export const ABILITIES = ['str', 'dex', 'con', 'int', 'wis', 'cha'];

export const abilityModifier = score => Math.floor((score - 10) / 2);
