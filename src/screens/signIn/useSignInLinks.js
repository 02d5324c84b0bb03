import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { showToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { selectSessionStatus, selectUser } from '../../store/sessionSlice';
import { signIn } from '../../store/sessionThunks';

// React Native's URL class does not parse custom schemes.
const SIGN_IN_LINK_PATTERN = /^aislemark:\/\/sign-in\/?\?token=([\w-]+)/;

/**
 * Signs in with the link that launched or resumed the app. Returns `{ isVerifying, error, retry, dismiss }`,
 * where `error` is the RequestError of the last link.
 */
export function useSignInLinks() {
  const { links } = useServices();
  const dispatch = useDispatch();
  const store = useStore();
  const isStarting = useSelector(
    state => selectSessionStatus(state) === 'starting',
  );
  // A new object for each delivery, so that the same link can be tried again.
  const [link, setLink] = useState(null);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const receiveUrl = url => {
      const token = url?.match(SIGN_IN_LINK_PATTERN)?.[1];
      if (token) {
        setLink({ token });
      }
    };
    links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  useEffect(() => {
    if (link === null || isStarting) {
      return;
    }
    const user = selectUser(store.getState());
    if (user) {
      showToast({
        tone: 'info',
        title: `You’re signed in as ${user.email}`,
        message: 'To use another account, sign out in Settings first.',
      });
      setLink(null);
      return;
    }
    dispatch(signIn(link)).then(
      () => setLink(null),
      error => setResult({ link, error }),
    );
  }, [link, isStarting, dispatch, store]);

  const error = link !== null && result?.link === link ? result.error : null;
  return {
    isVerifying: link !== null && error === null,
    error,
    retry: () => setLink({ ...link }),
    dismiss: () => setLink(null),
  };
}
