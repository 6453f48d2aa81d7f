import { useState } from 'react';
import { useDevice } from '../device/context';

/** One id for the life of a form, so that saving it twice makes one record. */
export function useNewId(): string {
  const { newId } = useDevice().platform;
  const [id] = useState(() => newId());
  return id;
}
