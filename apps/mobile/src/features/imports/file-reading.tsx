import type { FileFindings } from '@clubmatch/contract/import-files';
import {
  DATE_ORDERS,
  type BookingField,
  type FileChoices,
  type MemberField,
} from '@clubmatch/domain/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { Chip, ChipChoice } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { useProblemWords } from './problem-words';

type Props<Field extends string> = {
  preview: FileFindings;
  fields: readonly Field[];
  choices: FileChoices<Field>;
  onChoose: (choices: FileChoices<Field>) => void;
};

const NO_COLUMN = -1;

/** How the file was read: what stops it, the reader's questions, and the columns it recognised. */
export function FileReading<Field extends MemberField | BookingField>(props: Props<Field>) {
  const { preview, choices, onChoose } = props;
  const { refusal, layout } = preview;
  const { t } = useTranslation();
  const words = useProblemWords();
  const line = refusal?.line ? `${t('imports.line', { line: refusal.line })}: ` : '';
  const isQuestion = /_unclear$|^column_/.test(refusal?.code ?? '');
  return (
    <>
      {refusal && (
        <Banner tone={isQuestion ? 'caution' : 'danger'} message={line + words(refusal)} />
      )}
      {(choices.dateOrder !== undefined || refusal?.code === 'date_order_unclear') && (
        <ChipChoice
          label={t('imports.dateOrder.label')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.dateOrder.${value}`) }))}
          value={choices.dateOrder}
          onChange={(dateOrder) => onChoose({ dateOrder })}
        />
      )}
      {layout && layout.sheets.length > 1 && (
        <Select
          label={t('imports.sheet')}
          options={layout.sheets.map((value) => ({ value, label: value }))}
          value={refusal?.code === 'sheet_unclear' ? null : layout.sheet}
          onChange={(sheet) => onChoose({ sheet, columns: {} })}
        />
      )}
      {layout && refusal?.code !== 'sheet_unclear' && <Columns {...props} layout={layout} />}
    </>
  );
}

function Columns<Field extends MemberField | BookingField>({
  preview: { refusal },
  layout,
  fields,
  choices,
  onChoose,
}: Props<Field> & { layout: NonNullable<FileFindings['layout']> }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const asked = refusal?.code.startsWith('column_') ? refusal.value : undefined;
  const labelOf = (field: MemberField | BookingField) => t(`imports.field.${field}`);
  const positionOf = (field: Field) =>
    layout.columns.find((each) => each.field === field)?.position;
  const titleAt = (position: number) =>
    layout.headings[position]?.title || t('imports.columns.numbered', { number: position + 1 });
  const options = [
    ...layout.headings.map(({ example }, value) => ({
      value,
      label: example ? `${titleAt(value)} (${example})` : titleAt(value),
    })),
    { value: NO_COLUMN, label: t('imports.columns.none') },
  ];
  const ignored = layout.headings.flatMap(({ example }, position) =>
    !example || layout.columns.some((each) => each.position === position) ? [] : titleAt(position),
  );
  const isOpen = opened || asked !== undefined;

  const editor = (field: Field) => (
    <View key={field} style={styles.editor}>
      <Select
        label={labelOf(field)}
        options={options}
        value={positionOf(field) ?? (field === asked ? null : NO_COLUMN)}
        error={field === asked ? t('imports.columns.choose') : undefined}
        onChange={(position) => {
          setOpened(true);
          const chosen = position === NO_COLUMN ? null : position;
          onChoose({ columns: { ...choices.columns, [field]: chosen } });
        }}
      />
    </View>
  );
  const summary = (field: Field) => {
    const position = positionOf(field);
    if (position === undefined) return null;
    return (
      <View key={field} style={styles.summary}>
        <Text variant="caption">{labelOf(field)}</Text>
        <Text variant="label">{titleAt(position)}</Text>
      </View>
    );
  };
  const toggle = asked === undefined && (
    <Chip
      label={t(opened ? 'app.done' : 'imports.columns.change')}
      onPress={() => setOpened(!opened)}
    />
  );
  return (
    <Section title={t('imports.columns.title')} aside={toggle}>
      <Card gap="md">
        <Row wrap gap="md" align="flex-start">
          {fields.map(isOpen ? editor : summary)}
        </Row>
        {ignored.length > 0 && (
          <Text variant="caption">
            {t('imports.columns.ignored', { titles: ignored.join(', ') })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, flexBasis: 260 },
  summary: { flexGrow: 1, flexBasis: 140 },
});
