import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { useId, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Field, useInputStyle, type FieldProps } from './field';
import { Icon } from './icon';
import { radius, space, touchTarget, useColors } from './theme';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and autofill that each kind of text needs. */
const kinds = {
  text: {},
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  digits: { ...verbatim, inputMode: 'numeric' },
  url: { ...verbatim, inputMode: 'url' },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = FieldProps &
  TextInputProps & { kind?: keyof typeof kinds; ref?: Ref<TextInput> };

export function TextField(props: TextFieldProps) {
  const { label, hint, error, grow, kind = 'text', style, ...input } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { box, text } = useInputStyle(error);
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const counter =
    input.multiline && input.maxLength ? `${input.value?.length ?? 0}/${input.maxLength}` : '';

  return (
    <Field label={label} hint={hint} error={error} grow={grow} aside={counter} noteId={noteId}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colors.muted}
          secureTextEntry={secret && !revealed}
          {...kinds[kind]}
          {...input}
          style={[
            box,
            text,
            input.multiline && variants.multiline,
            secret && variants.secret,
            style,
          ]}
        />
        {secret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'app.hideTyping' : 'app.showTyping')}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </Field>
  );
}

type SearchProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
};

export function SearchField({ label, ...input }: SearchProps) {
  const colors = useColors();
  const { box, text } = useInputStyle();
  return (
    <View style={styles.frame}>
      <TextInput
        {...verbatim}
        {...input}
        role="searchbox"
        inputMode="search"
        clearButtonMode="while-editing"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        style={[box, text, variants.search, { borderColor: colors.line }]}
      />
      <View style={styles.lens}>
        <Icon glyph={Search} size={18} color="muted" />
      </View>
    </View>
  );
}

// Not in the style sheet: on the web its sides would lose to the box's inline `paddingHorizontal`.
const variants = {
  multiline: { minHeight: 84, paddingVertical: space.md, textAlignVertical: 'top' },
  secret: { paddingRight: touchTarget + space.xs },
  search: { minHeight: touchTarget, paddingLeft: 40, borderRadius: radius.pill },
} as const;

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  reveal: { position: 'absolute', right: 2 },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
});
