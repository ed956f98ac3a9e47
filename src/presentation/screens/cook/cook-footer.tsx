import type { ReactNode } from 'react';

import { Button } from '@/presentation/components/button';
import { ButtonRow } from '@/presentation/components/button-row';
import { Footer } from '@/presentation/components/footer';
import { Notice } from '@/presentation/components/notice';

interface CookFooterProps {
  /** 0 is the checklist, 1 to `stepCount` are the steps, and the next page is the finished state. */
  pageIndex: number;
  firstPageIndex: number;
  stepCount: number;
  onMove: (pageOffset: 1 | -1) => void;
  onClose: () => void;
}

function getForwardLabel(pageIndex: number, stepCount: number): string {
  if (pageIndex === 0) return 'Start cooking';
  return pageIndex === stepCount ? 'Finish' : 'Next step';
}

export function CookFooter({ pageIndex, firstPageIndex, stepCount, onMove, onClose }: CookFooterProps): ReactNode {
  const hasNextPage = stepCount > 0 && pageIndex <= stepCount;
  return (
    <Footer>
      {stepCount === 0 && <Notice message="This recipe has no steps yet. Edit it to add the method." />}
      <ButtonRow>
        {pageIndex > 0 && (
          <Button
            variant="secondary"
            label="Previous"
            isDisabled={pageIndex === firstPageIndex}
            onPress={() => onMove(-1)}
          />
        )}
        {hasNextPage ? (
          <Button label={getForwardLabel(pageIndex, stepCount)} onPress={() => onMove(1)} />
        ) : (
          <Button label="Back to recipe" onPress={onClose} />
        )}
      </ButtonRow>
    </Footer>
  );
}
