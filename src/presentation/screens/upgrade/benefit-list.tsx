import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPlus } from '@/presentation/app-context';
import { Card, Divider } from '@/presentation/components/card';
import { COLUMN_STYLE } from '@/presentation/components/column-style';
import { Icon } from '@/presentation/components/icon';
import { IconRow, type IconRowProps } from '@/presentation/components/icon-row';

import { HERO_OVERLAP } from './upgrade-hero';

const BENEFITS: IconRowProps[] = [
  { icon: 'infinite-outline', title: 'Unlimited recipes', description: 'Keep your whole cookbook' },
  { icon: 'document-text-outline', title: 'Print-ready PDFs', description: 'Laid out like a cookbook page' },
  { icon: 'paper-plane-outline', title: 'Send recipes', description: 'By e-mail or nearby sharing' },
];

export function BenefitList(): ReactNode {
  const hasPlus = useHasPlus();
  return (
    <View style={styles.column}>
      <Card>
        {BENEFITS.map((benefit, index) => (
          <Fragment key={benefit.title}>
            {index > 0 && <Divider />}
            <IconRow {...benefit} isProminent trailing={hasPlus && <Icon name="checkmark-circle" colour="accent" />} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ column: { ...COLUMN_STYLE, marginTop: -HERO_OVERLAP } });
