import { Redirect } from 'expo-router';
import { useSession } from '@/client/session';

export default function Start() {
  return <Redirect href={useSession().status === 'signedIn' ? '/find' : '/welcome'} />;
}
