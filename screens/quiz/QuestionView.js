import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import Backdrop from '../../components/Backdrop.js'
import { COVERS } from '../../components/covers.js'
import Screen, { SCROLL_PROPS } from '../../components/Screen.js'
import Text from '../../components/Text.js'
import { useAnnouncement } from '../../components/useAnnouncement.js'
import { getOptionOrder } from '../../domain/quiz/selection.js'
import FeedbackPanel from './FeedbackPanel.js'
import OptionButton from './OptionButton.js'
import QuestionHeader from './QuestionHeader.js'

const OPTION_LETTERS = ['A', 'B', 'C', 'D']
const LONG_PROMPT_LENGTH = 90
const SHORT_WINDOW_HEIGHT = 700

function getOptionStatus(optionIndex, answer, correctIndex) {
  if (answer === undefined) return 'open'
  if (optionIndex === correctIndex) return 'correct'
  return optionIndex === answer ? 'wrong' : 'other'
}

function Question({ flow, seed }) {
  const { t } = useTranslation()
  const { questions, answers, index, selectOption } = flow
  const question = questions[index]
  const { category, level, prompt, options, correctIndex } = question
  const answer = answers[index]
  const scrollRef = useRef(null)
  const correctOptionBottomRef = useRef(0)
  const isCompact =
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT || prompt.length > LONG_PROMPT_LENGTH

  useAnnouncement(prompt)

  // The feedback panel shortens the list, which then scrolls to keep the correct option in view.
  function revealCorrectOption({ nativeEvent: { layout } }) {
    if (answer === undefined) return
    scrollRef.current.scrollTo({
      y: Math.max(0, correctOptionBottomRef.current + 12 - layout.height),
    })
  }

  function measureCorrectOption({ nativeEvent: { layout } }) {
    correctOptionBottomRef.current = layout.y + layout.height
  }

  const caption = [
    t(`common:categories.${category}`),
    t(`common:levels.${level}`),
    t('quiz:position', { number: index + 1, total: questions.length }),
  ].join(' · ')
  return (
    <ScrollView ref={scrollRef} {...SCROLL_PROPS} onLayout={revealCorrectOption}>
      <Text variant="label" tone="secondary" className={isCompact ? 'mt-1' : 'mt-6'}>
        {caption}
      </Text>
      <Text testID="prompt" variant={isCompact ? 'title' : 'value'} role="heading" className="mb-2">
        {prompt}
      </Text>
      {getOptionOrder(question, seed).map((optionIndex, position) => (
        <View
          key={optionIndex}
          onLayout={optionIndex === correctIndex ? measureCorrectOption : undefined}
        >
          <OptionButton
            letter={OPTION_LETTERS[position]}
            text={options[optionIndex]}
            status={getOptionStatus(optionIndex, answer, correctIndex)}
            onPress={() => selectOption(optionIndex)}
          />
        </View>
      ))}
    </ScrollView>
  )
}

/** The current question of a `useQuestionFlow`. `seed` fixes the order of the options. */
export default function QuestionView({ flow, seed, xpPerAnswer }) {
  const { questions, answers, index } = flow
  const question = questions[index]
  return (
    <Screen
      isScrollable={false}
      header={<QuestionHeader flow={flow} xpPerAnswer={xpPerAnswer} />}
      backdrop={<Backdrop source={COVERS[question.category]} opacities={[0.55, 0.72, 1]} />}
    >
      <Question key={question.id} flow={flow} seed={seed} />
      {answers.length > index && (
        <FeedbackPanel
          question={question}
          isCorrect={answers[index] === question.correctIndex}
          isLast={index === questions.length - 1}
          onContinue={flow.showNextQuestion}
        />
      )}
    </Screen>
  )
}
