import { createContext, useEffect, useRef, useState } from 'react';

// The scroll offset above a FieldError, which keeps a multiline field visible.
const FIELD_CLEARANCE = 160;

/** The Set in which each mounted FieldError of a FormScreen registers its view. */
export const ErrorViewsContext = createContext(null);

function measureTop(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (_left, top) => resolve(top)));
}

/**
 * Scrolls to the first FieldError when `submitCount` changes. Focusing the field is not sufficient:
 * list and date fields are not focusable, and an input that already has focus causes no scroll.
 */
export function useErrorScroll(submitCount) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [errorViews] = useState(() => new Set());

  useEffect(() => {
    async function scrollToFirstError() {
      const tops = await Promise.all(
        [...errorViews].map((view) => measureTop(view, contentRef.current))
      );
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_CLEARANCE) });
    }

    if (errorViews.size > 0) scrollToFirstError();
  }, [submitCount, errorViews]);

  return { scrollViewRef, contentRef, errorViews };
}
