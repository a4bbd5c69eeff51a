import {useEffect, useState} from 'react';
import {clearCache, getCacheSizeBytes} from '../redux/actions/cacheActions';
import {useAppDispatch} from '../redux/hooks';

interface CacheSize {
  /** Null while it is being measured or cleared. */
  sizeBytes: number | null;
  clear(): Promise<void>;
}

export function useCacheSize(): CacheSize {
  const dispatch = useAppDispatch();
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);

  useEffect(() => {
    dispatch(getCacheSizeBytes()).then(setSizeBytes);
  }, [dispatch]);

  async function clear(): Promise<void> {
    setSizeBytes(null);
    await dispatch(clearCache());
    setSizeBytes(await dispatch(getCacheSizeBytes()));
  }

  return {sizeBytes, clear};
}
