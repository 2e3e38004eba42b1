import Refusal from 'rules/Refusal';

export const LOAD_FAILED = "Couldn't load this";

export const failureMessage = (error, fallback = "Couldn't save") =>
  error instanceof Refusal ? error.message : fallback;
