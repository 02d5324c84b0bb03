import './configureZod';
import 'virtual:tokens.css';
import './global.css';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { Toasts } from './components';
import { CrashPage, NotFoundPage } from './layout/ErrorPages';
import { PortalLayout } from './layout/PortalLayout';
import { SignInPage } from './pages/signIn/SignInPage';
import { ROUTES } from './routes';
import { SessionGate } from './session/SessionGate';

const pageRoutes = [
  ...ROUTES.map(({ path, Component }) => ({ path, Component })),
  { path: '*', Component: NotFoundPage },
];

const router = createBrowserRouter(
  [
    { path: '/sign-in', Component: SignInPage, ErrorBoundary: CrashPage },
    {
      element: (
        <SessionGate>
          <PortalLayout />
        </SessionGate>
      ),
      ErrorBoundary: CrashPage,
      children: [{ ErrorBoundary: CrashPage, children: pageRoutes }],
    },
  ],
  { basename: '/portal' },
);

createRoot(document.getElementById('root')).render(
  <>
    <RouterProvider router={router} />
    <Toasts />
  </>,
);
