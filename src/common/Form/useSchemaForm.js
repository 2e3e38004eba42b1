import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

// Inputs hold text. The schema turns it back into numbers.
const asTyped = value =>
  value === null || typeof value === 'number' ? String(value ?? '') : value;

/** A form that starts from a record and validates with a schema from formats/. */
export const useSchemaForm = (schema, record) =>
  useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(
      Object.entries(record).map(([name, value]) => [name, asTyped(value)]),
    ),
  });
