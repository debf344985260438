import AppText from '../components/AppText';
import Card from '../components/Card';
import SwitchRow from '../components/SwitchRow';
import TextField from '../components/TextField';
import type { Respondent } from '../queue/localResponse';
import { changeRespondent } from './draftActions';
import { useEditor, useFillDispatch, useFillSelector } from './hooks';
import { selectEditorResponse, validateRespondentName } from './selectors';

export default function RespondentCard() {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const { session, respondentName, isAnonymous } = useFillSelector(state => {
    const response = selectEditorResponse(state, editor);
    return {
      // A guest's draft stays a guest's, whoever signs in later.
      session: response?.userId === null ? null : state.session.current,
      respondentName: response?.respondentName ?? '',
      isAnonymous: response?.isAnonymous ?? false,
    };
  });
  const applyChanges = (changes: Partial<Respondent>): void =>
    void dispatch(changeRespondent(editor, changes));

  return (
    <Card>
      {session ? (
        <>
          <AppText variant="strong">
            {`Submitting as ${isAnonymous ? 'Anonymous' : session.displayName}`}
          </AppText>
          <SwitchRow
            label="Stay anonymous"
            hint="Your name and account are not stored with this response."
            value={isAnonymous}
            onChange={value => applyChanges({ isAnonymous: value })}
          />
        </>
      ) : (
        <TextField
          label="Your name (optional)"
          hint="Leave this empty to stay anonymous."
          autoComplete="off"
          autoCapitalize="words"
          error={validateRespondentName(respondentName)}
          value={respondentName}
          onChangeText={text => applyChanges({ respondentName: text })}
        />
      )}
    </Card>
  );
}
