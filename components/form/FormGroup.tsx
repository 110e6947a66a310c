import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/lib/design/metrics';

import { Hairline } from './Hairline';

interface FormGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of table rows, with a hairline between its direct children. */
export function FormGroup({ title, footnote, children }: FormGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={styles.group}>
      {title ? (
        <AppText variant="groupLabel" color="secondaryText" role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="secondary" color="secondaryText">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.md },
  card: { overflow: 'hidden' },
});
