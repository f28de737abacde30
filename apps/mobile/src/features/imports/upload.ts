import type { FileFindings } from '@clubmatch/contract/import-files';
import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickFile } from '@/platform/files';
import { toast } from '@/ui/toast';
import { LIMITS } from './problem-words';

interface Draft<Input> {
  name: string;
  input: Input;
}

type Content = { content: string };

/** A chosen file, the admin's choices about it, and the server's preview of the two together. */
export function useUpload<Input extends Content, Preview extends FileFindings>(
  loadPreview: (input: Input | Content) => Promise<Preview>,
) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Draft<Partial<Input> & Content>>();
  const [answer, setAnswer] = useState<{ to?: object; preview?: Preview; error?: unknown }>({});
  // One preview at a time, so that quick choices do not each send the file.
  const underWay = useRef(Promise.resolve());

  // Coming back from adding a court asks again.
  const focused = useIsFocused();

  useEffect(() => {
    if (!draft || !focused) return;
    let wanted = true;
    underWay.current = underWay.current.then(async () => {
      if (!wanted) return;
      const outcome = await loadPreview(draft.input).then(
        (preview) => ({ preview }),
        (error: unknown) => ({ error }),
      );
      if (wanted) setAnswer({ to: draft, ...outcome });
    });
    return () => {
      wanted = false;
    };
  }, [draft, focused, loadPreview]);

  async function pick() {
    try {
      // Systems disagree on the types of .csv and .ics, and the server goes by content.
      const file = await pickFile(['*/*']);
      if (!file) return;
      if (file.size > FILE_LIMITS.bytes) {
        return toast(t('imports.problem.file_too_large', LIMITS), 'danger');
      }
      const content = await file.readBase64();
      setAnswer({});
      setDraft({ name: file.name, input: { content } as Partial<Input> & Content });
    } catch {
      toast(t('imports.file.unopened'), 'danger');
    }
  }

  const choose = (choices: Partial<Input>) =>
    setDraft((last) => last && { ...last, input: { ...last.input, ...choices } });

  return {
    fileName: draft?.name,
    input: draft?.input,
    pick,
    choose,
    /** The preview on screen is of earlier choices, so it cannot be imported yet. */
    isBehind: answer.to !== draft,
    query: { data: answer.preview, error: answer.error, refresh: async () => choose({}) },
  };
}
