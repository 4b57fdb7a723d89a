import { useCallback, useRef, useState } from 'react';

/**
 * Controls a ConfirmDialog. requestConfirmation({ title, message, confirmLabel,
 * cancelLabel, isDestructive }) resolves to the user's answer after the dialog
 * has closed, so that the caller's action never overlaps an open modal.
 * showError({ title, message }) reports a failure with a single dismiss button.
 */
export function useConfirmDialog() {
  const [content, setContent] = useState({});
  const [isVisible, setIsVisible] = useState(false);
  const request = useRef(null);

  const requestConfirmation = useCallback(
    nextContent =>
      new Promise(resolve => {
        request.current?.resolve(false);
        request.current = { resolve, isConfirmed: false };
        setContent(nextContent);
        setIsVisible(true);
      }),
    [],
  );

  const showError = useCallback(
    errorContent =>
      requestConfirmation({
        icon: 'error-outline',
        isDestructive: true,
        ...errorContent,
      }),
    [requestConfirmation],
  );

  function handleAnswer(isConfirmed) {
    request.current.isConfirmed = isConfirmed;
    setIsVisible(false);
  }

  function handleHidden() {
    request.current.resolve(request.current.isConfirmed);
  }

  return {
    requestConfirmation,
    showError,
    dialogProps: {
      ...content,
      isVisible,
      onAnswer: handleAnswer,
      onHidden: handleHidden,
    },
  };
}
