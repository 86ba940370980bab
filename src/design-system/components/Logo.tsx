import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { radius } from '../tokens/layout';

export function Logo(): ReactNode {
  return (
    <Image
      source={require('../../../assets/logo.png')}
      alt="Farro"
      style={{ width: 64, height: 64, borderRadius: radius.control }}
    />
  );
}
