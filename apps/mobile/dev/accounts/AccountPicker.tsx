import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';

import { assignSoftColors, Avatar, BottomSheet, IconTile, ListRow, Panel } from '../../src/design';
import { createNewAccount, type TestAccount } from './testAccounts';

export interface AccountPickerHandle {
  /** Resolves to null when the sheet is dismissed. */
  pickAccount(accounts: TestAccount[]): Promise<TestAccount | null>;
}

interface AccountPickerProps {
  ref: Ref<AccountPickerHandle>;
}

interface PickRequest {
  accounts: TestAccount[];
  resolve: (account: TestAccount | null) => void;
}

export function AccountPicker({ ref }: AccountPickerProps): ReactElement {
  const [request, setRequest] = useState<PickRequest | null>(null);
  const accounts = request?.accounts ?? [];
  const colorsByHandle = assignSoftColors(accounts.map(({ handle }) => ({ id: handle })));

  useImperativeHandle(ref, () => ({
    pickAccount: newAccounts =>
      new Promise(resolve => setRequest({ accounts: newAccounts, resolve })),
  }));

  function resolveRequest(account: TestAccount | null): void {
    request?.resolve(account);
    setRequest(null);
  }

  return (
    <BottomSheet
      isVisible={request !== null}
      onClose={() => resolveRequest(null)}
      title="Choose a test account"
      description="Development builds sign in without a password."
    >
      <Panel>
        {accounts.map(account => (
          <ListRow
            key={account.handle}
            title={account.displayName}
            detail={account.description}
            leading={
              <Avatar
                name={account.displayName}
                color={colorsByHandle.get(account.handle) ?? 'gray'}
                size={40}
              />
            }
            onPress={() => resolveRequest(account)}
          />
        ))}
        <ListRow
          title="New user"
          detail="Starts with an empty app"
          leading={<IconTile icon="account-plus-outline" size={40} />}
          onPress={() => resolveRequest(createNewAccount())}
        />
      </Panel>
    </BottomSheet>
  );
}
