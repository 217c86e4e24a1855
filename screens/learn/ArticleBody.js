import { createContext, memo, use } from 'react'
import { Text as NestedText, View } from 'react-native'

import Card from '../../components/Card.js'
import Text from '../../components/Text.js'

const OpenLinkContext = createContext(null)

const SPAN_CLASSES = {
  strong: 'font-semibold text-primary',
  em: 'italic',
  link: 'text-accent-text underline',
}

function Spans({ spans }) {
  const openLink = use(OpenLinkContext)
  return spans.map((span, index) => {
    if (typeof span === 'string') return span
    const linkProps = span.type === 'link' && {
      role: 'link',
      onPress: () => openLink(span.articleId),
    }
    return (
      <NestedText key={index} className={SPAN_CLASSES[span.type]} {...linkProps}>
        <Spans spans={span.spans} />
      </NestedText>
    )
  })
}

function Paragraph({ spans, className }) {
  return (
    <Text variant="article" tone="secondary" className={className}>
      <Spans spans={spans} />
    </Text>
  )
}

function Heading({ spans }) {
  return (
    <Text variant="title" role="heading" className="-mb-1 mt-3">
      <Spans spans={spans} />
    </Text>
  )
}

function Quote({ spans }) {
  return (
    <View className="rounded-card border border-accent-text/35 bg-accent-text/10 p-4">
      <Paragraph spans={spans} />
    </View>
  )
}

function List({ items, isOrdered }) {
  return (
    <View className="gap-2">
      {items.map((spans, index) => (
        <View key={index} className="flex-row gap-2">
          <Text variant="article" tone="accentText" isNumeric className="min-w-5 font-semibold">
            {isOrdered ? `${index + 1}.` : '•'}
          </Text>
          <Paragraph spans={spans} className="flex-1" />
        </View>
      ))}
    </View>
  )
}

function Table({ rows }) {
  return (
    <Card isPadded={false}>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          className={`flex-row gap-2 px-3 py-2.5 ${rowIndex === 0 ? 'bg-raised' : 'border-t border-divider'}`}
        >
          {cells.map((spans, index) => (
            <Text
              key={index}
              variant="caption"
              tone={rowIndex === 0 || index === 0 ? 'primary' : 'secondary'}
              className={`flex-1 ${rowIndex === 0 ? 'font-semibold' : ''}`}
            >
              <Spans spans={spans} />
            </Text>
          ))}
        </View>
      ))}
    </Card>
  )
}

const BLOCK_COMPONENTS = {
  paragraph: Paragraph,
  heading: Heading,
  quote: Quote,
  list: List,
  table: Table,
}

export default memo(function ArticleBody({ blocks, onOpenLink }) {
  return (
    <OpenLinkContext value={onOpenLink}>
      <View className="gap-4">
        {blocks.map((block, index) => {
          const Block = BLOCK_COMPONENTS[block.type]
          return <Block key={index} {...block} />
        })}
      </View>
    </OpenLinkContext>
  )
})
