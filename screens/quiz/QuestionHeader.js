import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Chip from '../../components/Chip.js'
import IconButton from '../../components/IconButton.js'
import { countCorrectAnswers } from '../../domain/progress/recordQuiz.js'

function getSegmentClass({ questions, answers, index }, segmentIndex) {
  if (segmentIndex >= answers.length)
    return segmentIndex === index ? 'bg-primary/60' : 'bg-primary/20'
  const isCorrect = answers[segmentIndex] === questions[segmentIndex].correctIndex
  // Hollow as well as red, because night mode has only one colour.
  return isCorrect ? 'bg-accent-text' : 'border border-error bg-error/25'
}

/** The close button, one segment per question, and the XP so far when `xpPerAnswer` is given. */
export default function QuestionHeader({ flow, xpPerAnswer }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 py-2">
      <IconButton icon="close" label={t('common:close')} onPress={() => navigation.goBack()} />
      <View aria-hidden className="flex-1 flex-row gap-1">
        {flow.questions.map(({ id }, index) => (
          <View key={id} className={`h-1.5 flex-1 rounded-full ${getSegmentClass(flow, index)}`} />
        ))}
      </View>
      {xpPerAnswer && (
        <Chip label={t('progress:xp', { xp: countCorrectAnswers(flow) * xpPerAnswer })} />
      )}
    </View>
  )
}
