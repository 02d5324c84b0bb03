import { createRoot } from 'react-dom/client';
import { HostPage } from './HostPage';

createRoot(document.getElementById('root')).render(<HostPage />);
