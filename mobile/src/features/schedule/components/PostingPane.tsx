import { useState, type ReactNode } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { TopBar } from '@/components/ui/TopBar';
import { useFormat } from '@/hooks/useFormat';
import { useGetPostingQuery } from '../api';
import { postingTitle } from '../helpers/entries';
import { PostingBody } from './PostingBody';
import { PostingControls } from './PostingControls';

/** A posting in the side panel. */
export function PostingPane({ shiftId }: { shiftId: string }): ReactNode {
  const format = useFormat();
  const query = useGetPostingQuery({ params: { id: shiftId } });
  const [segment, setSegment] = useState<string>();

  return (
    <QueryState query={query}>
      {(posting) => (
        <>
          <TopBar
            title={postingTitle(posting, format)}
            actions={<PostingControls posting={posting} />}
          />
          <PostingBody
            posting={posting}
            segment={segment}
            onSegment={setSegment}
            onRefresh={query.refetch}
          />
        </>
      )}
    </QueryState>
  );
}
