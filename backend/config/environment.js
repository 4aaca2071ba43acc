import { createSecretKey } from 'node:crypto';
import { addRule } from '@kettlebook/domain';
import Joi from 'joi';

const MIN_SECRET_LENGTH = 32;

const proxyField = Joi.string().trim().ip().allow('loopback');

const databaseSchema = Joi.object({
    DATABASE_URL: addRule(Joi.string(), {
        type: 'url.postgres',
        message: 'must start with postgres:// or postgresql://',
        isValid: value => /^postgres(ql)?:\/\//.test(value),
    }).required(),
});

const serverSchema = databaseSchema.keys({
    TOKEN_SECRET: Joi.string().min(MIN_SECRET_LENGTH).required(),
    SMTP_URL: Joi.string()
        .uri({ scheme: ['smtp', 'smtps'] })
        .required(),
    MAIL_FROM: Joi.string().pattern(/\S@\S/, 'e-mail address').required(),
    PUBLIC_URL: Joi.string()
        .uri({ scheme: ['http', 'https'] })
        .replace(/\/+$/, '')
        .required(),
    PORT: Joi.number().port().default(3000),
    HOST: Joi.string(),
    TRUST_PROXY: addRule(Joi.string(), {
        type: 'proxy.invalid',
        message: 'must be a comma-separated list of IP addresses, CIDR ranges or "loopback"',
        isValid: value => value.split(',').every(entry => !proxyField.validate(entry).error),
    }).default('loopback'),
    LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
});

const validateEnvironment = (schema, environment) => {
    const { value, error } = schema.validate(
        { ...environment },
        { abortEarly: false, stripUnknown: true },
    );
    if (error) {
        throw new Error(`Invalid environment: ${error.message}`);
    }
    return value;
};

/** Console commands use only the database, so they do not require the server's other settings. */
export const loadDatabaseUrl = environment =>
    validateEnvironment(databaseSchema, environment).DATABASE_URL;

/** @typedef {ReturnType<typeof loadConfig>} Config */
export const loadConfig = environment => {
    const variables = validateEnvironment(serverSchema, environment);
    return {
        databaseUrl: variables.DATABASE_URL,
        // jsonwebtoken would otherwise convert a string secret to a KeyObject on every call.
        tokenKey: createSecretKey(variables.TOKEN_SECRET, 'utf8'),
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        publicUrl: variables.PUBLIC_URL,
        port: variables.PORT,
        host: variables.HOST,
        trustProxy: variables.TRUST_PROXY,
        logLevel: variables.LOG_LEVEL,
    };
};
