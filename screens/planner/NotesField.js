import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import TextField from '../../components/TextField.js'
import { countCharacters, NOTES_MAX_LENGTH } from '../../domain/plans/schema.js'

/** The last field of the form in `scrollRef`. iOS does not keep a multiline input in view. */
export default function NotesField({ notes, error, scrollRef, onChange }) {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)

  useEffect(() => {
    if (!isFocused) return
    scrollRef.current.scrollToEnd()
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current.scrollToEnd()
    )
    return () => subscription.remove()
  }, [isFocused, scrollRef])

  return (
    <TextField
      multiline
      label={t('sessions:fields.notes')}
      placeholder={t('sessions:form.notesPlaceholder')}
      value={notes}
      hint={`${countCharacters(notes)} / ${NOTES_MAX_LENGTH}`}
      error={error}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onContentSizeChange={() => isFocused && scrollRef.current.scrollToEnd()}
    />
  )
}
