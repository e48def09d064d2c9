import { useState } from 'react';
import { Refusal } from '../../../data/refusal';
import type { ImportAnswers, Sheet } from '../../../data/teams/import/preview';
import {
  readSheetsFromFile,
  readSheetsFromText,
} from '../../../domain/teams/import/files/readSheets';
import { useDevice } from '../../handedIn';

export interface ImportSource {
  name: string;
  sheets: Sheet[];
  answers: ImportAnswers;
}

/** Holds the selected file or pasted cells, and the user's answers about them, in memory only. */
export function useImportSource() {
  const { pickSpreadsheet } = useDevice();
  const [source, setSource] = useState<ImportSource | null>(null);
  const [pastedText, setPastedText] = useState('');
  const [fileError, setFileError] = useState<string | null>(null);

  async function loadFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (!file) return;
    try {
      setSource({ name: file.name, sheets: await readSheetsFromFile(file), answers: {} });
      setFileError(null);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setFileError(error.message);
    }
  }

  function loadText(text: string): void {
    setSource({ name: 'Pasted cells', sheets: readSheetsFromText(text), answers: {} });
    setPastedText(text);
    setFileError(null);
  }

  function setAnswer(id: string, value: string): void {
    setSource((current) => {
      if (!current) return null;
      // Column choices apply to one sheet only.
      const keptAnswers = id === 'sheet' ? {} : current.answers;
      return { ...current, answers: { ...keptAnswers, [id]: value } };
    });
  }

  const clearSource = () => setSource(null);
  return { source, pastedText, fileError, loadFile, loadText, setAnswer, clearSource };
}
