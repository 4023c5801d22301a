import { createContext, useContext } from 'react';

export const NoticeContext = createContext(null);

// Gives { ask, explain, toast }, from the NoticeProvider above.
export default function useNotices() {
    return useContext(NoticeContext);
}
