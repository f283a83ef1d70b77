import { useState, type ReactElement } from 'react';
import { startRuntime } from '../../../src/services/runtime.service';
import type { SeedRequest } from '../../controlApi';
import { controlApi } from '../pageSettings';
import { browserPorts } from '../ports';

const PATIENT: SeedRequest = { email: 'patient@evengut.test', historyDays: 240 };

const TEST_LOGINS: Record<string, SeedRequest> = {
  'Patient, 8 months': PATIENT,
  'Patient, 10 years': { email: 'longterm@evengut.test', historyDays: 3650 },
  Caregiver: {
    email: 'caregiver@evengut.test',
    profile: null,
    patients: [{ ...PATIENT, shareSymptoms: true }],
  },
};

export default function TestLogins(): ReactElement {
  const [statusText, setStatusText] = useState('');

  async function signIn(request: SeedRequest): Promise<void> {
    setStatusText('Preparing the account…');
    try {
      const { email, customToken } = await controlApi.seedAccount(request);
      await startRuntime(browserPorts).session.signIn(email, customToken);
      setStatusText('');
    } catch (error) {
      setStatusText(String(error));
    }
  }

  return (
    <div>
      {Object.entries(TEST_LOGINS).map(([label, request]) => (
        <button key={label} onClick={() => signIn(request)}>
          {label}
        </button>
      ))}
      <div>{statusText}</div>
    </div>
  );
}
