import {z} from 'zod';

/** Gives `schema` a value that the file may hold as JSON inside a string. */
export const embeddedJson = schema =>
  z.preprocess((value, context) => {
    if (typeof value !== 'string') {
      return value;
    }
    try {
      return JSON.parse(value.trim() || 'null');
    } catch {
      context.addIssue('holds broken JSON');
      return z.NEVER;
    }
  }, schema);
