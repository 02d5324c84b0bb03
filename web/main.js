import './configureZod';
import 'virtual:tokens.css';
import './global.css';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, useParams } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { z } from 'zod';
import { Toasts } from './components';
import { CrashPage, NotFoundPage } from './layout/ErrorPages';
import { PortalLayout } from './layout/PortalLayout';
import { SignInPage } from './pages/signIn/SignInPage';
import { ROUTES } from './routes';
import { SessionGate } from './session/SessionGate';

/** Every parameter of a page's path is a record's id. */
function Page({ Component }) {
  const hasValidIds = Object.values(useParams()).every(
    id => z.uuid().safeParse(id).success,
  );
  return hasValidIds ? <Component /> : <NotFoundPage />;
}

const pageRoutes = [
  ...ROUTES.map(({ path, Component }) => ({
    path,
    element: <Page Component={Component} />,
  })),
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
