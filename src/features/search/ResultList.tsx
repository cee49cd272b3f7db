import { memo, useDeferredValue, type ReactElement } from 'react';

import { ResultCard } from './ResultCard';
import { CONTENT_KIND_LABELS } from '../../components/contentKindLabels';
import { useOpenContent } from '../../components/useOpenContent';
import type { ContentResult } from '../../domain/search/createContentSearch';
import { getExcerpt } from '../../domain/search/getExcerpt';
import type { SearchResult } from '../../domain/search/searchAll';
import type { Note } from '../../domain/userData/userData';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';

const NOTE_LABEL = { icon: 'sticky-note', label: 'YOUR NOTE' } as const;
/** About what fits above a phone's keyboard. */
const URGENT_ROW_COUNT = 5;

function ContentRow({ result }: { result: ContentResult }): ReactElement {
  const openContent = useOpenContent();
  const { contentRef, title, parentTitle, figure, summary } = useResolvedContent(result);
  return (
    <ResultCard
      kindLabel={CONTENT_KIND_LABELS[contentRef.kind]}
      title={title}
      parentTitle={parentTitle}
      figure={figure}
      summary={summary}
      onPress={() => openContent(contentRef)}
    />
  );
}

function NoteRow({ note, query }: { note: Note; query: string }): ReactElement {
  const { content } = useAppContext();
  const navigation = useAppNavigation();
  const openContent = useOpenContent();
  const { contentRef, contentTitle, itemTitle, text } = note;
  const title = itemTitle ?? contentTitle;
  const editNote = (): void => navigation.navigate('NoteEditor', { contentRef, contentTitle, itemTitle });
  return (
    <ResultCard
      kindLabel={NOTE_LABEL}
      title={title}
      parentTitle={itemTitle ? contentTitle : ''}
      summary={getExcerpt(text, query)}
      onPress={() => (content.hasContent(contentRef) ? openContent(contentRef) : editNote())}
      action={
        <IconButton icon="pencil" label={`Edit note on ${title}`} color="textSecondary" onPress={editNote} />
      }
    />
  );
}

interface ResultRowsProps {
  results: SearchResult[];
  query: string;
  startIndex: number;
  endIndex?: number;
}

/** Rows are keyed by position, so a keystroke updates their texts and mounts no view. */
const ResultRows = memo(function ResultRows(props: ResultRowsProps): ReactElement[] {
  const { results, query, startIndex, endIndex } = props;
  return results
    .slice(startIndex, endIndex)
    .map((result, index) =>
      'text' in result ? (
        <NoteRow key={index} note={result} query={query} />
      ) : (
        <ContentRow key={index} result={result} />
      ),
    );
});

/** The first rows follow each keystroke. The others follow in a render that the next keystroke can interrupt. */
export function ResultList({ results, query }: Pick<ResultRowsProps, 'results' | 'query'>): ReactElement {
  const deferredResults = useDeferredValue(results, []);
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <ResultRows results={results} query={query} startIndex={0} endIndex={URGENT_ROW_COUNT} />
      {results.length > URGENT_ROW_COUNT && (
        <ResultRows results={deferredResults} query={deferredQuery} startIndex={URGENT_ROW_COUNT} />
      )}
    </>
  );
}
