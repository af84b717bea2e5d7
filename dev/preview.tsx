import 'expo';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../App';
import { previewAdapters } from './stand-ins/previewAdapters';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

// Browser tests pass the address of their own server.
const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

function Preview(): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App apiUrl={apiUrl} adapters={previewAdapters} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('phone.html has no #root element');
createRoot(rootElement).render(<Preview />);
