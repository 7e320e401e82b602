import { useEffect, useState } from 'react';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { useOnForeground } from '../utils/useOnForeground';
import { createHealthMirror } from './healthMirror';

export function HealthWriter(): null {
  const services = useServices();
  const stores = useStores();
  const [mirror] = useState(() => createHealthMirror(services, stores));

  useEffect(() => mirror.startMirror(), [mirror]);
  useOnForeground(mirror.requestWrite);

  return null;
}
