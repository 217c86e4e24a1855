export default {
  title: 'Space Guide Pro',
  tagline: 'Llega hasta el final, de principiante a experto.',
  benefits: {
    articles: 'Los {{total}} artículos, también sin conexión',
    levels: 'Los niveles Intermedio, Avanzado y Experto',
    missions: 'Las {{total}} misiones',
    archive: 'Todas las imágenes del día desde 1995',
  },
  choosePlan: 'Elige un plan',
  loading: 'Cargando los precios',
  saving: 'Ahorra un {{percent}}',
  products: {
    pro_yearly: {
      name: 'Anual',
      period: 'al año',
      terms: '{{price}} al año. Se renueva automáticamente hasta que canceles.',
    },
    pro_monthly: {
      name: 'Mensual',
      period: 'al mes',
      terms: '{{price}} al mes. Se renueva automáticamente hasta que canceles.',
    },
    pro_lifetime: {
      name: 'De por vida',
      period: 'pago único',
      terms: 'Un único pago de {{price}}, sin suscripción.',
    },
  },
  smallPrint:
    'Puedes seguir usando Space Guide sin Pro. Cancela en tu cuenta de la tienda hasta 24 horas antes de la renovación.',
  purchase: 'Obtener Pro',
  purchasing: 'Esperando a la tienda…',
  failed: 'La compra no se ha completado. Revisa tu conexión y tu método de pago.',
  pending:
    'Tu compra está pendiente de aprobación. Pro se activará en cuanto la tienda la confirme.',
  unavailable: 'No podemos cargar los precios. Revisa tu conexión y tu cuenta de la tienda.',
  restore: {
    action: 'Restaurar compras',
    busy: 'Comprobando tus compras…',
    done: 'Se ha restaurado tu compra de Pro.',
    empty: 'No hay nada que restaurar. Comprueba que usas la cuenta con la que compraste Pro.',
    failed: 'No hemos podido consultar tus compras. Revisa tu conexión e inténtalo de nuevo.',
  },
  welcome: {
    title: 'Te damos la bienvenida a Pro',
    message: 'Ya tienes todos los artículos, niveles y misiones.',
  },
  member: 'Todo está desbloqueado. ¡Gracias!',
  currentPlan: 'Tu plan',
  manage: 'Gestionar la suscripción',
  upgrade: 'Pásate a Pro',
  upgradeHint: 'Todos los artículos, niveles y misiones',
}
