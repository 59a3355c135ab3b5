import {useSession} from '../../../hooks/useSession';
import {selectWallet, useStudentStore} from '../../../store/studentStore';

/** The student's club and its coin balance. The wallet is missing until the first sync. */
export function useOwnCoin() {
  const {profile} = useSession();
  const wallet = useStudentStore(selectWallet);
  return {
    clubId: wallet?.clubId ?? profile.clubId,
    balance: wallet?.clubCoins ?? 0,
  };
}
