import { cleanText, textLength } from '@tiffin/core';
import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { describeField } from '../platform/accessibility';
import { afterTap } from '../platform/after-tap';
import { isStill } from '../platform/still';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { size, useTheme } from './theme';

export interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'inputMode'
      | 'autoComplete'
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'autoFocus'
      | 'enterKeyHint'
      | 'onSubmitEditing'
    > {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Fixed text before the value, such as +91 or ₹. */
  prefix?: string;
  icon?: IconName;
  /** A control or a unit after the value. */
  end?: ReactNode;
  /** Shows a count as the text nears this limit. What is typed or pasted is never cut. */
  limit?: number;
  /** More than one makes the field multiline. */
  lines?: number;
  /** Large, spaced characters, for a code. */
  code?: boolean;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  prefix,
  icon,
  end,
  limit,
  lines = 1,
  code,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { colors, font } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const { lineHeight, ...letters } = font(code ? 'section' : 'body');
  const edge = colors[error ? 'danger' : focused ? 'accent' : 'outline'];
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      noteId={noteId}
      counter={
        limit !== undefined &&
        input.value.length > limit / 2 && <Counter text={input.value} limit={limit} />
      }
    >
      <Row
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        {prefix ? (
          <Text color="muted" style={{ flexShrink: 0 }}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          {...describeField({ id: noteId, text: error ?? hint, invalid: Boolean(error) })}
          readOnly={isStill}
          multiline={lines > 1}
          placeholderTextColor={colors.muted}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            if (onBlur) afterTap(onBlur);
          }}
          style={[
            styles.input,
            letters,
            { color: colors.text },
            lines > 1 && {
              minHeight: lines * lineHeight + 24,
              lineHeight,
              textAlignVertical: 'top',
            },
            code && { letterSpacing: 4 },
          ]}
          {...input}
        />
        {end}
      </Row>
    </Field>
  );
}

function Counter({ text, limit }: { text: string; limit: number }) {
  const length = textLength(cleanText(text));
  return (
    <Text preset="small" color={length > limit ? 'danger' : 'muted'}>{`${length}/${limit}`}</Text>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, borderRadius: size.controlRadius, borderWidth: 1 },
  // The box around the input shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: 12,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
