import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

interface FieldProps {
  children: ReactNode;
  label?: string;
  /** Shown opposite the label. */
  valueText?: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around one input. */
export function Field({ children, label, valueText, hint, error }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {label ? (
        <Row justify="space-between">
          <AppText variant="strong">{label}</AppText>
          {valueText ? <Caption>{valueText}</Caption> : null}
        </Row>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" color="negative" size={18} />
          <AppText variant="caption" color="negative">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  error: { flexDirection: 'row', gap: SPACING.xs },
});
