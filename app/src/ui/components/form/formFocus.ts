import { AccessibilityInfo, type ScrollView, type TextInput, type View } from 'react-native';

import { getRevealOffset, type Span } from './getRevealOffset';
import type { FieldError } from './useSchemaForm';

/** `container` holds the label, the input and the error. */
type FieldViews = { container: View | null; input: TextInput | null };

export type FormFocus = ReturnType<typeof createFormFocus>;

/** Moves the focus between the fields of one `FormScreen`, and keeps the focused one in view. */
export function createFormFocus() {
  const fields = new Map<string, FieldViews>();
  const viewport: Span = { top: 0, height: 0 };
  let scrollView: ScrollView | null = null;
  let contentView: View | null = null;
  let contentTop = 0;
  let focusedName: string | null = null;

  function revealFocusedField(): void {
    const container = focusedName === null ? null : fields.get(focusedName)?.container;
    if (!container || contentView === null || viewport.height === 0) {
      return;
    }
    container.measureLayout(contentView, (_left, top, _width, height) => {
      const offset = getRevealOffset({ top: contentTop + top, height }, viewport);
      if (offset !== viewport.top) {
        scrollView?.scrollTo({ y: offset });
      }
    });
  }

  function setFocusedName(name: string): void {
    focusedName = name;
    revealFocusedField();
  }

  function focusField(name: string): void {
    fields.get(name)?.input?.focus();
    setFocusedName(name);
  }

  return {
    focusField,
    setFocusedName,
    revealFocusedField,
    showFieldError({ fieldName, message }: FieldError): void {
      focusField(fieldName);
      AccessibilityInfo.announceForAccessibility(message);
    },
    clearFocusedName(name: string): void {
      focusedName = focusedName === name ? null : focusedName;
    },
    /** Returns a function that unregisters the field. */
    registerField(name: string, views: FieldViews): () => void {
      fields.set(name, views);
      return () => void fields.delete(name);
    },
    scrollToTop: () => scrollView?.scrollTo({ y: 0 }),
    setScrollView(view: ScrollView | null): void {
      scrollView = view;
    },
    setContentView(view: View | null): void {
      contentView = view;
    },
    setContentTop(top: number): void {
      contentTop = top;
    },
    updateViewport(changes: Partial<Span>): void {
      Object.assign(viewport, changes);
    },
  };
}
