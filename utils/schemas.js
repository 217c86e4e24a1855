import { z } from 'zod'

import { isValidTimeZone } from './timeZone.js'

export const countSchema = z.int().min(0)
export const localDateSchema = z.iso.date()
export const localTimeSchema = z.iso.time({ precision: -1 })
export const dateTimeSchema = z.iso.datetime()
export const latitudeSchema = z.number().min(-90).max(90)
export const longitudeSchema = z.number().min(-180).max(180)
export const timeZoneSchema = z.string().refine(isValidTimeZone, 'expected an IANA time zone')
