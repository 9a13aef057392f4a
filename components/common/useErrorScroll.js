import { createContext, useEffect, useRef, useState } from 'react';

// Room for the field, which is above its error and may have several lines.
const FIELD_CLEARANCE = 160;

/** The Set in which each FieldError of a FormScreen keeps its view. */
export const ErrorViewsContext = createContext(null);

function measureTop(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (_left, top) => resolve(top)));
}

/**
 * Scrolls to the first error after each submission. Focusing its field is not enough: a list or a
 * date cannot take the focus, and an input that already has it causes no scroll.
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
