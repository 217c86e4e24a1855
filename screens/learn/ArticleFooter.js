import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ArticleRow from '../../components/ArticleRow.js'
import Button from '../../components/Button.js'
import Card from '../../components/Card.js'
import CoverThumbnail from '../../components/CoverThumbnail.js'
import Section from '../../components/Section.js'
import { ARTICLES } from '../../content/catalogue.js'
import { useAccess } from '../../state/access.js'

export default function ArticleFooter({ article }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isLocked, openItem } = useAccess()
  const { category, level } = article
  const nextArticle = ARTICLES[(ARTICLES.indexOf(article) + 1) % ARTICLES.length]
  // The next article replaces this one, so that Back returns to the list.
  const links = {
    isArticleLocked: (target) => isLocked('article', target),
    openArticle: (target) =>
      openItem('article', target, () => navigation.replace('Article', { articleId: target.id })),
  }
  return (
    <Section title={t('learn:reader.nextArticle')}>
      <Card isPadded={false}>
        <ArticleRow
          article={nextArticle}
          links={links}
          leading={<CoverThumbnail category={nextArticle.category} />}
        />
      </Card>
      <Button
        icon="school"
        label={t('learn:reader.testYourself')}
        onPress={() => navigation.navigate('QuizRun', { category, level })}
      />
    </Section>
  )
}
