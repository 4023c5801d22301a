import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { NoticeContext } from '../hooks/useNotices';
import Problem from '../utilities/Problem';
import QuestionDialog from './QuestionDialog';
import Toast from './Toast';

const TOAST_MS = 3500;

export function NoticeProvider({ children }) {
    const [questions, setQuestions] = useState([]);
    const [toast, setToast] = useState(null);

    useEffect(() => {
        const timer = toast && setTimeout(() => setToast(null), TOAST_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    const notices = useMemo(() => {
        const ask = (dialog) =>
            new Promise((resolve) => setQuestions((earlier) => [...earlier, { dialog, resolve }]));

        // `headline` is for an error that has no words of its own for the user.
        async function explain(error, headline) {
            const problem = error instanceof Problem ? error : new Problem(headline, error.message);
            const confirm = problem.offersSettings && { label: 'Open Settings' };
            if (await ask({ title: problem.message, message: problem.advice, confirm })) {
                await Linking.openSettings();
            }
        }

        return { ask, explain, toast: (message) => setToast({ message }) };
    }, []);

    function answer(isConfirmed) {
        // One answer serves for every time that the same thing was asked.
        const answered = questions.filter(
            ({ dialog }) => dialog.title === questions[0].dialog.title,
        );
        answered.forEach(({ resolve }) => resolve(isConfirmed));
        setQuestions((all) => all.filter((question) => !answered.includes(question)));
    }

    return (
        <NoticeContext value={notices}>
            {children}
            {questions.length > 0 && <QuestionDialog {...questions[0].dialog} onAnswer={answer} />}
            {toast && <Toast message={toast.message} />}
        </NoticeContext>
    );
}
