import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeScope } from '../theme-scope';
import { brandColors } from '../tokens';

interface BrandBackgroundProps {
  className?: string;
  children: ReactNode;
}

/** The deep green gradient. Its children use the dark palette in both schemes. */
export function BrandBackground({ className, children }: BrandBackgroundProps): ReactElement {
  return (
    <ThemeScope scheme="dark" className={clsx('overflow-hidden', className)}>
      <LinearGradient
        colors={[brandColors.darkest, brandColors.forest, brandColors.darkest]}
        locations={[0, 0.45, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </ThemeScope>
  );
}
