import { useTranslation } from 'react-i18next'

import { MAX_QUERY_LENGTH } from '../domain/learn/search.js'
import Icon from './Icon.js'
import IconButton from './IconButton.js'
import Input from './Input.js'

export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation()
  const clearButton = (
    <IconButton
      isPlain
      icon="close-circle"
      tone="muted"
      label={t('common:clearSearch')}
      onPress={() => onChangeText('')}
    />
  )
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" size={18} tone="muted" />}
      trailing={value === '' ? null : clearButton}
      {...inputProps}
    />
  )
}
