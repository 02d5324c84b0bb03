import { useEffect, useReducer, useRef } from 'react';
import {
  getImportOptions,
  hasUnsentAnswers,
  INITIAL_IMPORT_FLOW,
  reduceImportFlow,
} from '../domain/importFlow';
import { getFileRefusal } from '../domain/importKinds';
import {
  usePreviewImportMutation,
  useRunImportMutation,
  useUploadImportMutation,
} from './imports';

/**
 * Returns the `flow` state of one import of `kind`, and its actions. `onStarted({ importId, options })`
 * is also called when the start's reply is lost, since the import may be running nonetheless.
 */
export function useImportFlow(kind, onStarted) {
  const [flow, dispatch] = useReducer(reduceImportFlow, INITIAL_IMPORT_FLOW);
  const [uploadImport] = useUploadImportMutation();
  const [previewImport] = usePreviewImportMutation();
  const [runImport] = useRunImportMutation();
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Aborts the request in flight, whose outcome is then ignored, and returns the next one's signal. */
  function renewSignal() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function requestPreview(sendRequest, request) {
    const signal = renewSignal();
    const { data, error } = await sendRequest({ ...request, kind, signal });
    if (!signal.aborted) {
      dispatch(
        error
          ? { type: 'requestFailed', error }
          : { type: 'previewReceived', preview: data },
      );
    }
  }

  return {
    flow,

    /** `file` is `{ name, size, uploadPart }`. */
    async uploadFile(file) {
      dispatch({ type: 'fileChosen', file });
      const message = getFileRefusal(file);
      if (message) {
        dispatch({
          type: 'requestFailed',
          error: { kind: 'refused', message },
        });
        return;
      }
      await requestPreview(uploadImport, {
        file: file.uploadPart,
        onUploadProgress: ({ progress = 0 }) =>
          dispatch({
            type: 'uploadProgressed',
            uploadPct: Math.floor(progress * 100),
          }),
      });
    },

    resetFlow() {
      renewSignal();
      dispatch({ type: 'reset' });
    },
    chooseColumn: (field, header) =>
      dispatch({ type: 'columnChosen', field, header }),
    answerQuestion: (question, value) =>
      dispatch({ type: 'questionAnswered', question, value }),
    openColumns: () => dispatch({ type: 'columnsOpened' }),

    /** Returns to the last preview, without the answers given since. */
    closeColumns() {
      renewSignal();
      dispatch({ type: 'columnsClosed' });
    },

    async confirmColumns() {
      if (!hasUnsentAnswers(flow)) {
        dispatch({ type: 'columnsClosed' });
        return;
      }
      dispatch({ type: 'requestSent' });
      await requestPreview(previewImport, {
        importId: flow.preview.id,
        options: getImportOptions(flow),
      });
    },

    async startImport() {
      const run = {
        importId: flow.preview.id,
        options: getImportOptions(flow),
      };
      const signal = renewSignal();
      dispatch({ type: 'requestSent' });
      const { error } = await runImport(run);
      if (signal.aborted) {
        return;
      }
      if (error?.kind === 'refused') {
        dispatch({ type: 'requestFailed', error });
      } else {
        onStarted(run);
      }
    },
  };
}
