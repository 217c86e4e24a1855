import Icon from '../../components/Icon.js'
import Text from '../../components/Text.js'
import Touchable from '../../components/Touchable.js'
import { findArticle, getArticleTitle } from '../../content/catalogue.js'
import { useArticleLinks } from '../../state/articleLinks.js'
import { useLocale } from '../../state/language.js'

/** Opens the article that teaches a question, above the quiz. */
export default function ArticleLink({ articleId }) {
  const { language } = useLocale()
  const { openArticle } = useArticleLinks()
  return (
    <Touchable
      role="link"
      className="min-h-11 flex-row items-center gap-2 self-start"
      onPress={() => openArticle(findArticle(articleId), { isFromQuiz: true })}
    >
      <Icon name="book-outline" size={17} tone="accentText" />
      <Text variant="strong" tone="accentText" className="shrink">
        {getArticleTitle(articleId, language)}
      </Text>
    </Touchable>
  )
}
